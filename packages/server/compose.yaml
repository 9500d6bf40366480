# Settings come from a .env file beside this one; docs/deployment.md lists them.
name: tickertile

x-server: &server
  build: .
  init: true
  env_file: .env
  environment:
    DATABASE_URL: postgresql://tickertile:${POSTGRES_PASSWORD}@postgres/tickertile

x-after-migration: &after-migration
  restart: unless-stopped
  depends_on:
    migrate:
      condition: service_completed_successfully

services:
  postgres:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: tickertile
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    volumes:
      - postgres-data:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=tickertile]
      interval: 5s
      retries: 12

  migrate:
    <<: *server
    command: [migrate]
    depends_on:
      postgres:
        condition: service_healthy

  api:
    <<: [*server, *after-migration]
    command: [serve, --host, 0.0.0.0, --workers, '2']
    ports:
      # Loopback only: a proxy on the host terminates TLS.
      - 127.0.0.1:8000:8000
    ulimits:
      nofile: 65536

  worker:
    <<: [*server, *after-migration]
    command: [worker]

volumes:
  postgres-data:
