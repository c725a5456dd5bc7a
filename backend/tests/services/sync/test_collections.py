from app.db.base import Base
from app.domain.sync.records import Collection
from app.models.synced import SyncedRecord
from app.schemas.record_set import RecordSet
from app.services.sync.collections import COLLECTIONS, COLLECTIONS_BY_MODEL


def test_every_collection_is_registered():
    assert set(COLLECTIONS) == set(Collection)


def test_every_synced_model_is_registered():
    models = {mapper.class_ for mapper in Base.registry.mappers}
    synced_models = {model for model in models if issubclass(model, SyncedRecord)}

    assert set(COLLECTIONS_BY_MODEL) == synced_models


def test_every_record_set_field_is_registered():
    assert set(COLLECTIONS) == {field.alias for field in RecordSet.model_fields.values()}
