"""Gives the sample member three routines and seven months of history that end today."""

from datetime import date, datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from curlprint.auth.models import UserRow
from curlprint.catalog.schemas import ProductCategory
from curlprint.recommendations.schemas import RecommendationQuery
from curlprint.recommendations.service import list_recommendations
from curlprint.routines.calendar_service import save_override, save_wash_schedule
from curlprint.routines.models import StepCompletionRow
from curlprint.routines.schemas import (
    RoutineInput,
    RoutineStepInput,
    StepAction,
    StepFrequency,
    WashDayOverride,
    WashScheduleInput,
)
from curlprint.routines.service import save_routine
from dev.seed.logins import SAMPLE_PROFILE

# Each number counts days before today. They agree with the notes of the sample progress entries.
START_DAYS_AGO = 214
STYLER_CHANGE_DAYS_AGO = 60
WASH_DAYS_AGO = range(4, START_DAYS_AGO + 1, 7)
PAUSED_DAYS_AGO = range(87, 170)
MISSED_DAYS_AGO = {14, 34, 48, 49, 70, 180, 195}
PARTIAL_DAYS_AGO = {13, 35, 41, 55, 78, 187, 203}


async def seed_routines(session: AsyncSession, member: UserRow) -> None:
    wash_steps = await _seed_wash_routine(session, member.id)
    refresh_step = _build_step(StepAction.LEAVE_IN, text="Mist until just damp")
    night_step = _build_step(StepAction.STYLE, text="Chunky twists under a bonnet")
    for name, step in (("Daily refresh", refresh_step), ("Night", night_step)):
        routine = RoutineInput(name=name, steps=[step], today=step.valid_from)
        await save_routine(session, member.id, uuid4(), routine)
    await _seed_wash_schedule(session, member.id)

    session.add_all(
        StepCompletionRow(user_id=member.id, step_id=step.id, date=_get_date(days_ago))
        for days_ago in range(START_DAYS_AGO + 1)
        for step in _list_completed_steps(days_ago, wash_steps, [refresh_step, night_step])
    )


async def _seed_wash_routine(session: AsyncSession, user_id: UUID) -> list[RoutineStepInput]:
    async def select_product_id(category: ProductCategory) -> UUID:
        query = RecommendationQuery(categories=[category], limit=1)
        result = await list_recommendations(session, query, user_id, SAMPLE_PROFILE)
        return [*result.recommended, *result.closest_matches][0].id

    categories_by_action = {
        StepAction.CLEANSE: ProductCategory.COWASH,
        StepAction.LEAVE_IN: ProductCategory.LEAVE_IN,
        StepAction.STYLE: ProductCategory.CREAM,
    }
    steps = [
        _build_step(action, StepFrequency.WASH_DAY, await select_product_id(category))
        for action, category in categories_by_action.items()
    ]
    routine_id = uuid4()
    gel_id = await select_product_id(ProductCategory.GEL)
    initial_steps = [*steps[:-1], steps[-1].model_copy(update={"product_id": gel_id})]
    for days_ago, saved_steps in ((START_DAYS_AGO, initial_steps), (STYLER_CHANGE_DAYS_AGO, steps)):
        routine = RoutineInput(name="Wash day", steps=saved_steps, today=_get_date(days_ago))
        await save_routine(session, user_id, routine_id, routine)
    return steps


async def _seed_wash_schedule(session: AsyncSession, user_id: UUID) -> None:
    weekday = _get_date(WASH_DAYS_AGO[0]).isoweekday() % 7
    for days_ago in (START_DAYS_AGO, PAUSED_DAYS_AGO[-1], PAUSED_DAYS_AGO[0] - 1):
        schedule = WashScheduleInput(
            weekdays=[weekday],
            every_n_days=None,
            start_date=None,
            is_paused=days_ago in PAUSED_DAYS_AGO,
        )
        await save_wash_schedule(session, user_id, _get_date(days_ago), schedule)
    await save_override(session, user_id, WashDayOverride(date=_get_date(0), is_wash_day=True))


def _list_completed_steps(
    days_ago: int, wash_steps: list[RoutineStepInput], daily_steps: list[RoutineStepInput]
) -> list[RoutineStepInput]:
    if days_ago == 0:
        return wash_steps[:1]
    if days_ago in MISSED_DAYS_AGO or days_ago in PAUSED_DAYS_AGO:
        return []
    due_steps = wash_steps + daily_steps if days_ago in WASH_DAYS_AGO else daily_steps
    return due_steps[:-1] if days_ago in PARTIAL_DAYS_AGO else due_steps


def _build_step(
    action: StepAction,
    frequency: StepFrequency = StepFrequency.DAILY,
    product_id: UUID | None = None,
    text: str = "",
) -> RoutineStepInput:
    return RoutineStepInput(
        id=uuid4(),
        product_id=product_id,
        text=text,
        action=action,
        frequency=frequency,
        weekday=None,
        every_n_days=None,
        start_date=None,
        valid_from=_get_date(START_DAYS_AGO),
    )


def _get_date(days_ago: int) -> date:
    return datetime.now().astimezone().date() - timedelta(days=days_ago)
