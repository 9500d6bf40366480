import datetime as dt

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from tickertile.models.base import Base


class HistoryCloseRow(Base):
    """An S&P 500 close that an operator imported into the long series."""

    __tablename__ = "history_closes"

    date: Mapped[dt.date] = mapped_column(primary_key=True)
    close: Mapped[float]
    is_monthly_average: Mapped[bool]
    # The data version of the import that wrote the row.
    data_version: Mapped[int] = mapped_column(BigInteger)
