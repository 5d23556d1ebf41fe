from collections.abc import Iterable

from django.db import connection
from django.db.models import Model


def insert_instances(model: type[Model], instances: Iterable[Model]) -> None:
    """Inserts with COPY, because bulk_create is slow to quote array and JSON values.

    Unlike bulk_create, it does not set generated primary keys on `instances`.
    """
    fields = [field for field in model._meta.fields if field is not model._meta.auto_field]
    columns = ", ".join(field.attname for field in fields)
    with (
        connection.cursor() as cursor,
        cursor.copy(f"COPY {model._meta.db_table} ({columns}) FROM STDIN") as copy,
    ):
        for instance in instances:
            copy.write_row(
                [
                    field.get_db_prep_save(field.value_from_object(instance), cursor.db)
                    for field in fields
                ]
            )
