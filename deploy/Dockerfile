# The build context is the repository root.

FROM python:3.11-slim-bookworm AS packages
RUN pip install --no-cache-dir "poetry>=2.2,<3"
WORKDIR /app
COPY apps/server/pyproject.toml apps/server/poetry.lock apps/server/poetry.toml ./
RUN poetry install --only main --no-interaction --compile

FROM python:3.11-slim-bookworm
ENV PATH=/app/.venv/bin:$PATH PYTHONUNBUFFERED=1
# The default translation and speech synthesis engines, and the SIP gateway.
RUN apt-get update \
    && apt-get install --yes --no-install-recommends \
        apertium apertium-cat-ita apertium-en-gl apertium-eng-cat apertium-eng-spa \
        apertium-es-pt apertium-fra-cat baresip-core espeak-ng \
    && rm -rf /var/lib/apt/lists/*
RUN useradd --system --create-home conclave
WORKDIR /app
COPY --from=packages /app/.venv .venv
COPY apps/server/manage.py ./
COPY apps/server/config config
COPY apps/server/conclave conclave
USER conclave
# It listens on 127.0.0.1:8000 unless UVICORN_HOST is set.
# No access log: request paths can hold invite tokens.
CMD ["uvicorn", "config.asgi:application", "--lifespan=off", \
     "--no-access-log", "--log-level=warning", "--ws-per-message-deflate=false", \
     "--timeout-keep-alive=150", "--timeout-graceful-shutdown=8"]
