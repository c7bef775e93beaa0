"""Flask extensions, bound to an application by `create_app`."""

from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy

from neve.database import Model

db = SQLAlchemy(metadata=Model.metadata)
migrate = Migrate()
