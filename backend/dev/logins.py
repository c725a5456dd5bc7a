"""Test logins: accounts that skip the sign-in mail, onboarding and the store."""

from app.domain.billing.tiers import Tier
from app.domain.preferences import AI_CONSENT_VERSION, ActivityLevel, BodyType, Sex
from app.models.profiles import Profile
from app.schemas.auth import DeviceDefaults, SignInRead
from app.services.account.profiles import find_profile
from app.services.account.users import get_or_create_user
from app.services.auth.sessions import start_session
from app.services.context import UserContext
from app.services.runtime import Runtime
from app.services.sync.records import advance_revision
from dev.demo.history import seed_history


class DevLogin(DeviceDefaults):
    email: str
    tier: Tier = Tier.BASIC
    is_onboarded: bool = True
    has_ai_consent: bool = True
    has_history: bool = False


async def start_dev_session(runtime: Runtime, login: DevLogin) -> SignInRead:
    now = runtime.integrations.clock.get_time()
    async with runtime.session_factory.begin() as session:
        user = await get_or_create_user(session, login.email.lower(), login, now)
        user.tier_expires_at = None
        user.ai_consent_version = AI_CONSENT_VERSION if login.has_ai_consent else None
        context = UserContext(session, user, now)
        if login.is_onboarded and await find_profile(context) is None:
            session.add(_build_profile(context))
        if login.has_history:
            # The history includes records that only Pro Max can write.
            user.tier = Tier.PROMAX
            await seed_history(context)
        user.tier = login.tier
        await advance_revision(context)
        return await start_session(context, runtime.settings.session_secret)


def _build_profile(context: UserContext) -> Profile:
    return Profile(
        user_id=context.user.id,
        sex=Sex.FEMALE,
        birth_year=1994,
        height_cm=166,
        start_weight_kg=68,
        goal_weight_kg=64,
        body_type=BodyType.AVERAGE,
        activity_level=ActivityLevel.LIGHT,
        preferences=[],
    )
