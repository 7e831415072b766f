from dewbook.core.errors import InvalidInputError
from dewbook.profiles.models import ProfileRow
from dewbook.profiles.schemas import Profile
from dewbook.sync.entity import MergeResult, SyncEntity, Upsert
from dewbook.sync.field_merge import merge_fields
from dewbook.sync.unit_of_work import UnitOfWork


def merge_profile(unit: UnitOfWork, upsert: Upsert[Profile]) -> MergeResult:
    if upsert.record.id != unit.consultant_id:
        raise InvalidInputError("id differs from the authenticated consultant's ID", field="id")
    return merge_fields(unit, upsert)


PROFILE = SyncEntity("profile", Profile, ProfileRow, merge_profile)


def get_profile(unit: UnitOfWork) -> Profile:
    profile = unit.get_record(PROFILE, unit.consultant_id)
    assert profile is not None, "A profile is created with its account"
    return profile
