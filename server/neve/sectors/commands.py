from neve.cli import CommandGroup

cli = CommandGroup("sectors")
