from typing import Annotated
from uuid import UUID

from fastapi import Header

InstallIdHeader = Annotated[
    UUID,
    Header(alias="X-Install-Id", description="The caller. It is the install's only credential."),
]
