from neve.cli import CommandGroup

cli = CommandGroup("editors")
