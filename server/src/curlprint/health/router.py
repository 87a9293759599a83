"""Liveness and readiness probes."""

from typing import Literal

from fastapi import APIRouter
from sqlalchemy import text

from curlprint.database import SessionDependency
from curlprint.schemas import ApiModel

router = APIRouter(prefix="/health", tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("")
async def check_liveness() -> Health:
    return Health(status="ok")


@router.get("/ready")
async def check_readiness(session: SessionDependency) -> Health:
    await session.execute(text("SELECT 1"))
    return Health(status="ok")
