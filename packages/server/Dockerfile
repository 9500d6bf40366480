FROM python:3.11-slim AS build
RUN pip install --no-cache-dir "poetry>=2.2,<3"
WORKDIR /app
COPY pyproject.toml poetry.lock poetry.toml ./
RUN poetry install --only main --no-root --compile --no-interaction
COPY src ./src
RUN poetry build --format wheel && pip --python .venv/bin/python install --no-deps dist/*.whl

FROM python:3.11-slim
RUN useradd --system --no-create-home tickertile
COPY --from=build /app/.venv /app/.venv
ENV PATH="/app/.venv/bin:$PATH" PYTHONUNBUFFERED=1
USER tickertile
EXPOSE 8000
ENTRYPOINT ["tickertile"]
CMD ["serve", "--host", "0.0.0.0"]
