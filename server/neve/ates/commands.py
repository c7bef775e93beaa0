from neve.cli import CommandGroup

cli = CommandGroup("ates")
