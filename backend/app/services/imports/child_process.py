"""The entry point of the child process that reads an upload."""

from app.services.imports.foreign_export import stage_foreign_export
from app.services.imports.haru_export import stage_haru_export
from app.services.imports.haru_file import find_document
from app.services.imports.staging import ImportUpload, StagedImport, StagingArea, TargetAccount


def stage_export(
    upload: ImportUpload, account: TargetAccount, staging: StagingArea
) -> StagedImport:
    if document := find_document(upload.content, upload.file_name):
        return stage_haru_export(document, account, staging)
    return stage_foreign_export(upload, account, staging)
