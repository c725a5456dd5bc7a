"""Lists an account's imports, and undoes one."""

from collections.abc import Sequence
from uuid import UUID

from app.db.connection_timeout import restart_checkout_timeout
from app.domain.errors import AppError, ErrorCode
from app.domain.imports.records import ImportSource
from app.domain.sync.records import Collection
from app.models.imports import Import
from app.schemas.imports import ImportUndoResult
from app.services.badges.badges import recheck_claims
from app.services.context import UserContext, lock_user
from app.services.imports.batch_writes import lock_imports, remove_unedited_records
from app.services.imports.photos import delete_unreferenced_photos
from app.services.imports.unsynced_rows import remove_unsynced_rows
from app.services.runtime import Runtime
from app.services.sync.records import require_snapshot, select_user_rows

MAX_LISTED_IMPORTS = 200


async def list_imports(context: UserContext) -> Sequence[Import]:
    query = (
        select_user_rows(context, Import)
        .where(Import.undone_at.is_(None))
        .order_by(Import.created_at.desc())
        .limit(MAX_LISTED_IMPORTS)
    )
    return (await context.session.scalars(query)).all()


async def undo_import(runtime: Runtime, user_id: UUID, import_id: UUID) -> ImportUndoResult:
    """Erase what the import added, except the records that have been edited since."""
    async with runtime.session_factory.begin() as session:
        # An import holds its own lock while it waits for the user's, so the order is the same here.
        await lock_imports(session, user_id)
        user = await lock_user(session, user_id)
        context = UserContext(session, user, runtime.integrations.clock.get_time())
        stored = await session.get(Import, (user_id, import_id))
        if stored is None:
            raise AppError(ErrorCode.NOT_FOUND, f"No Import has id {import_id}.")
        result = ImportUndoResult(removed_count=0, kept_count=0)
        if stored.undone_at:
            return result
        for collection in Collection:
            removed_count, kept_count = await remove_unedited_records(
                context, import_id, collection
            )
            result.removed_count += removed_count
            result.kept_count += kept_count
            await restart_checkout_timeout(session)
        if stored.source == ImportSource.HARU:
            await remove_unsynced_rows(context, stored.restored_keys or {})
            await delete_unreferenced_photos(context)
        await recheck_claims(context, since=stored.created_at)
        stored.undone_at = context.now
        stored.restored_keys = None
        await require_snapshot(context)
        return result
