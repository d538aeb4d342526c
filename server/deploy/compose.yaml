# Copy porchlight.env.example to .env, fill it in, and run `docker compose up --detach --build`.
name: porchlight

services:
  porchlight:
    build: { context: .., dockerfile: deploy/Dockerfile }
    restart: unless-stopped
    env_file: .env
    environment:
      DATABASE_URL: postgres://porchlight:${POSTGRES_PASSWORD:?}@postgres/porchlight?sslmode=disable
      MEDIA_DIRECTORY: /var/lib/porchlight/media
      TRUSTED_PROXIES: 172.29.84.0/24
    volumes: [media:/var/lib/porchlight]
    networks: [proxy, database]
    depends_on:
      postgres: { condition: service_healthy }
    read_only: true
    cap_drop: [ALL]
    security_opt: ['no-new-privileges:true']
    mem_limit: 2g
    stop_grace_period: 30s

  postgres:
    image: postgres:17-alpine
    restart: unless-stopped
    environment:
      POSTGRES_USER: porchlight
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes: [database:/var/lib/postgresql/data]
    networks: [database]
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=porchlight]
      interval: 5s

  caddy:
    image: caddy:2-alpine
    restart: unless-stopped
    environment:
      PORCHLIGHT_DOMAIN: ${PUBLIC_URL:?}
      PORCHLIGHT_UPSTREAM: porchlight:8080
    ports: ['80:80', '443:443']
    volumes: ['./Caddyfile:/etc/caddy/Caddyfile:ro', caddy:/data]
    networks: [proxy]

networks:
  proxy:
    ipam:
      config: [{ subnet: 172.29.84.0/24 }]
  database:
    internal: true

volumes:
  media:
  database:
  caddy:
