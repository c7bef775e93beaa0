from contextlib import contextmanager

from sqlalchemy import event

from neve.extensions import db


@contextmanager
def record_queries():
    """Yield the list of the SQL statements that the block executes, on an empty identity map."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    db.session.commit()
    db.session.expunge_all()
    event.listen(db.engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(db.engine, "before_cursor_execute", record_statement)
