"""Product search and lookup."""

from typing import Annotated

from fastapi import APIRouter, Query

from curlprint.auth.dependencies import OptionalUser, require_user
from curlprint.catalog import search, service
from curlprint.catalog.dependencies import ProductId, require_profile
from curlprint.catalog.schemas import Product, ProductCount, ProductPage, ProductSearchQuery
from curlprint.database import SessionDependency
from curlprint.profiles.service import find_profile

router = APIRouter(tags=["products"])


@router.get("/products")
async def search_products(
    query: Annotated[ProductSearchQuery, Query()], user: OptionalUser, session: SessionDependency
) -> ProductPage:
    """Match `q` against name, brand, category or barcode. Without `q`, best matches come first."""
    profile = None
    if query.min_score is not None or query.exclude_avoided:
        profile = await require_profile(await require_user(user), session)
    elif user and not query.q:
        profile = await find_profile(session, user.id)
    return await search.search_products(session, query, profile)


@router.get("/products/count")
async def count_products(session: SessionDependency) -> ProductCount:
    return ProductCount(published_count=await service.count_published_products(session))


@router.get("/products/barcode/{code}")
async def get_product_by_barcode(
    code: str, user: OptionalUser, session: SessionDependency
) -> Product:
    return await service.get_product_by_barcode(session, code, user)


@router.get("/products/{productId}")
async def get_product(
    product_id: ProductId, user: OptionalUser, session: SessionDependency
) -> Product:
    return await service.get_product(session, product_id, user)
