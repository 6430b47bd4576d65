# Caddy ends TLS in front of two servers that share PostgreSQL and Redis. Only Caddy's ports are published.
name: pickleball

x-service: &service
  restart: unless-stopped
  logging:
    driver: local

x-server: &server
  <<: *service
  build:
    context: ..
    dockerfile: infra/Dockerfile
  init: true
  read_only: true
  cap_drop: [ALL]
  security_opt: ["no-new-privileges:true"]
  # Three seconds of draining and at most fifteen of closing.
  stop_grace_period: 20s
  env_file: .env
  environment:
    PUBLIC_URL: https://${DOMAIN:?Set DOMAIN in infra/.env}
    SMTP_URL: ${SMTP_URL:?Set SMTP_URL in infra/.env}
    MAIL_FROM: ${MAIL_FROM:?Set MAIL_FROM in infra/.env}
    DATABASE_URL: postgres://pickleball:${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in infra/.env}@postgres/pickleball
    REDIS_URL: redis://:${REDIS_PASSWORD:?Set REDIS_PASSWORD in infra/.env}@redis
    # Docker's networks are private ranges, and Caddy replaces any X-Forwarded-For that a client sends.
    TRUST_PROXY: uniquelocal
  networks: [front, back]
  depends_on:
    postgres:
      condition: service_healthy
    redis:
      condition: service_healthy

services:
  proxy:
    <<: *service
    image: caddy:2
    ports: ["80:80", "443:443", "443:443/udp"]
    environment:
      DOMAIN: ${DOMAIN}
      SERVERS: server-1:3000 server-2:3000
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data
    networks: [front]
    healthcheck:
      test: [CMD, nc, -z, 127.0.0.1, "443"]
      interval: 10s

  server-1: *server
  server-2: *server

  postgres:
    <<: *service
    image: postgres:17
    shm_size: 256mb
    environment:
      POSTGRES_USER: pickleball
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    volumes:
      - database:/var/lib/postgresql/data
    networks: [back]
    healthcheck:
      # Over TCP, because the image's first start runs a passing server on the socket alone.
      test: [CMD, pg_isready, -h, 127.0.0.1, -U, pickleball]
      interval: 5s
      retries: 12

  redis:
    <<: *service
    image: redis:7
    # It holds only messages in passing and rate counts.
    command: [redis-server, --save, "", --requirepass, "${REDIS_PASSWORD}"]
    environment:
      REDISCLI_AUTH: ${REDIS_PASSWORD}
    networks: [back]
    healthcheck:
      test: [CMD-SHELL, "redis-cli ping | grep -q PONG"]
      interval: 5s
      retries: 12

networks:
  front:
  back:
    internal: true

volumes:
  certificates:
  database:
