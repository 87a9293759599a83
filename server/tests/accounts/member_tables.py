"""Derives from the schema which tables hold a member's data, so that none can be overlooked."""

from sqlalchemy import func, select

from curlprint.database import Base


def list_member_tables():
    """Return the tables that reference `users`, directly or through a table that members own."""
    member_tables = [Base.metadata.tables["users"]]
    # sorted_tables lists each table after those that it references.
    for table in Base.metadata.sorted_tables:
        parent_tables = {key.column.table for key in table.foreign_keys}
        # The rows that reference a product do not belong to its submitter.
        parent_tables.discard(Base.metadata.tables["products"])
        if parent_tables.intersection(member_tables):
            member_tables.append(table)
    return member_tables


async def find_tables_containing(session, text):
    """Return the names of the tables that have `text` in any column of any row."""
    return {
        table.name
        for table in Base.metadata.sorted_tables
        if await session.scalar(
            select(func.count())
            .select_from(table)
            .where(func.concat(*table.columns).contains(text, autoescape=True))
        )
    }


async def list_member_record_ids(session, user):
    """Follow every foreign key to `users`, and return the ids of the rows that reference `user`."""
    return [
        record_id
        for table in Base.metadata.sorted_tables
        for key in table.foreign_keys
        if key.column.table.name == "users" and "id" in table.columns
        for record_id in await session.scalars(select(table.c.id).where(key.parent == user.id))
    ]
