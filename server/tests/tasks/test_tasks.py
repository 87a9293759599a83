import asyncio
from datetime import timedelta

from sqlalchemy import func, select, update

from curlprint.auth.models import AuthSessionRow
from curlprint.catalog.models import ProductRow
from curlprint.catalog.writing import get_analysis_version
from curlprint.tasks import reanalysis
from curlprint.tasks.queue import TaskName
from curlprint.tasks.runner import TASK_INTERVALS
from tests.factories.products import create_product


def test_every_task_has_an_interval():
    assert set(TASK_INTERVALS) == set(TaskName)


async def test_reanalysis_continues_past_the_first_batch(session, task_runner, monkeypatch):
    monkeypatch.setattr(reanalysis, "PRODUCTS_PER_TRANSACTION", 2)
    for _ in range(3):
        await create_product(session)
    await session.execute(update(ProductRow).values(analysis_version="outdated"))
    await session.commit()

    await task_runner.run_task(TaskName.REANALYZE_OUTDATED_PRODUCTS)

    versions = await session.scalars(select(ProductRow.analysis_version))
    assert set(versions) == {get_analysis_version()}


async def test_cleanup_deletes_only_the_session_whose_refresh_token_expired(
    session, user, task_runner
):
    valid_session = AuthSessionRow(user_id=user.id, refreshed_at=func.now() - timedelta(days=179))
    expired_session = AuthSessionRow(user_id=user.id, refreshed_at=func.now() - timedelta(days=181))
    session.add_all([valid_session, expired_session])
    await session.commit()

    await task_runner.run_task(TaskName.DELETE_EXPIRED_CREDENTIALS)

    assert list(await session.scalars(select(AuthSessionRow.id))) == [valid_session.id]


async def test_reanalysis_tries_a_label_past_the_limit_once(session, task_runner, caplog):
    product = await create_product(session)
    product.label_text = ", ".join(f"PEG-{number}" for number in range(1, 202))
    product.analysis_version = "outdated"
    await session.commit()

    async with asyncio.timeout(60):
        await task_runner.run_task(TaskName.REANALYZE_OUTDATED_PRODUCTS)

    assert caplog.text.count(str(product.id)) == 1
