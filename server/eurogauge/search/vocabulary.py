"""The distinct words of the series index.

A GIN index reads every entry of each word that a prefix matches, but can skip among the entries of whole
words. Replacing a prefix with its completions makes a query with a common word about five times faster.
"""

from collections.abc import Collection
from dataclasses import replace

from sqlalchemy import Text, bindparam, literal
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from eurogauge.search.criteria import SearchQuery
from eurogauge.search.models import IndexedWord

# With more completions than this, the prefix is the faster query.
MAX_COMPLETION_COUNT = 20

PREFIXES = func.unnest(bindparam("prefixes", type_=ARRAY(Text))).table_valued("text").render_derived()
# "~" sorts after every letter and digit. Unlike LIKE, a range can use the index when its bounds vary by row.
COMPLETIONS = (
    select(IndexedWord.word)
    .where(col(IndexedWord.word) > PREFIXES.c.text, col(IndexedWord.word) < PREFIXES.c.text.concat("~"))
    .order_by(IndexedWord.word)
    .limit(MAX_COMPLETION_COUNT + 1)
)
SELECT_COMPLETIONS = select(PREFIXES.c.text, func.array(COMPLETIONS.scalar_subquery()))


async def insert_words(session: AsyncSession, words: Collection[str]) -> None:
    # Sorted, so that concurrent transactions lock the same words in the same order.
    rows = select(func.unnest(literal(sorted(words), ARRAY(Text))))
    await session.exec(insert(IndexedWord).from_select(["word"], rows).on_conflict_do_nothing())


async def complete_terms(session: AsyncSession, query: SearchQuery | None) -> SearchQuery | None:
    if not query or not query.terms:
        return query
    rows = await session.exec(SELECT_COMPLETIONS, params={"prefixes": [term.word for term in query.terms]})
    completions = {prefix: tuple(words) for prefix, words in rows if len(words) <= MAX_COMPLETION_COUNT}
    return SearchQuery([replace(term, completions=completions.get(term.word)) for term in query.terms])
