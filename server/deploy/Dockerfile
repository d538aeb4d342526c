# Build from server/: docker build --file deploy/Dockerfile --tag porchlight .
FROM golang:1.26-alpine AS build
WORKDIR /source
COPY go.mod go.sum ./
RUN go mod download
COPY api api
COPY cmd cmd
COPY internal internal
COPY migrations migrations
RUN CGO_ENABLED=0 go build -trimpath -o /porchlight ./cmd/porchlight

FROM alpine:3.22
# backup and restore run pg_dump and pg_restore, whose major version must match compose.yaml's.
RUN apk add --no-cache ca-certificates postgresql17-client \
    && adduser -S -u 10001 porchlight \
    && install -d -o porchlight -m 700 /var/lib/porchlight
COPY --from=build /porchlight /usr/local/bin/porchlight
USER porchlight
ENV LISTEN_ADDRESS=:8080 MEDIA_DIRECTORY=/var/lib/porchlight/media
EXPOSE 8080
HEALTHCHECK CMD ["wget", "-q", "-O", "/dev/null", "http://127.0.0.1:8080/healthz"]
ENTRYPOINT ["porchlight"]
CMD ["serve"]
