# Everything but the data stores uses the host's network. Docker's NAT would hide clients' addresses
# from the proxy, and break TURN and SIP, whose messages carry addresses.
name: conclave

x-service: &service
  restart: unless-stopped
  logging:
    driver: local

x-application: &application
  <<: *service
  build:
    context: ..
    dockerfile: deploy/Dockerfile
  network_mode: host
  # Passes on the optional settings.
  env_file: .env
  environment:
    PUBLIC_URL: https://${DOMAIN:?}
    SECRET_KEY: ${SECRET_KEY:?}
    EMAIL_URL: ${EMAIL_URL:?}
    INTERNAL_HOSTS: 127.0.0.1
    DATABASE_URL: postgres://conclave:${POSTGRES_PASSWORD:?}@127.0.0.1:15432/conclave
    REDIS_URL: redis://:${REDIS_PASSWORD:?}@127.0.0.1:16379/0
    S3_ENDPOINT_URL: http://127.0.0.1:18333
    AWS_ACCESS_KEY_ID: conclave
    AWS_SECRET_ACCESS_KEY: ${S3_SECRET_KEY:?}
    RELAY_URL: wss://${DOMAIN:?}
    RELAY_API_URL: http://127.0.0.1:7880
    RELAY_API_KEY: conclave
    RELAY_API_SECRET: ${RELAY_API_SECRET:?}
  cap_drop: [ALL]
  security_opt: ['no-new-privileges:true']
  depends_on:
    setup:
      condition: service_completed_successfully

services:
  proxy:
    <<: *service
    image: caddy:2.11
    network_mode: host
    environment:
      DOMAIN: ${DOMAIN:?}
      TLS: ${TLS:?}
      CONSOLE_NETWORKS: ${CONSOLE_NETWORKS:-0.0.0.0/0 ::/0}
      PROXY_BIND_IP: ${PROXY_BIND_IP:-[::]}
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - ./certificates:/certificates:ro
      - proxy:/data
      - static:/srv/static:ro

  setup:
    <<: *application
    restart: 'no'
    command: sh -c "python manage.py migrate && python manage.py collectstatic --no-input"
    # The proxy may create the volume first, and then root owns it.
    user: root
    volumes: ['static:/app/.output/static']
    depends_on:
      postgres:
        condition: service_healthy
      redis:
        condition: service_started
      storage:
        condition: service_started

  server:
    <<: *application
    healthcheck:
      test: python -c "import urllib.request; urllib.request.urlopen('http://127.0.0.1:8000/ready')"
      interval: 30s
      timeout: 5s

  worker:
    <<: *application
    command: celery --app=config worker --concurrency=4

  scheduler:
    <<: *application
    command: celery --app=config beat --schedule=/tmp/celery-schedule

  agent:
    <<: *application
    command: python manage.py run_meeting_agent

  sip:
    <<: *application
    profiles: [sip]
    command: >-
      python manage.py run_sip_gateway --address=${SIP_IP:-${RELAY_BIND_IP:-${RELAY_IP}}}
      --domain=${SIP_DOMAIN:-}

  relay:
    <<: *service
    image: livekit/livekit-server:v1.14.0
    network_mode: host
    volumes: ['./certificates:/certificates:ro']
    depends_on: [redis]
    environment:
      LIVEKIT_CONFIG: |
        port: 7880
        bind_addresses: [127.0.0.1]
        keys:
          conclave: "${RELAY_API_SECRET:?}"
        redis:
          address: 127.0.0.1:16379
          password: "${REDIS_PASSWORD:?}"
          db: 1
        token_revocation:
          enabled: true
        room:
          auto_create: false
        rtc:
          node_ip: ${RELAY_IP:?}
          use_external_ip: false
          # Every local address is advertised as node_ip, and the relay then keeps an arbitrary one.
          ips:
            includes: ["${RELAY_BIND_IP:-${RELAY_IP}}/32"]
          tcp_port: 7881
          udp_port: 7882
          # The built-in TURN server. Without an entry, clients are sent to public STUN hosts.
          stun_servers: ["${RELAY_IP:?}:3478"]
          # A newcomer waits for a keyframe, which by default is requested at most once a second.
          pli_throttle:
            low_quality: 200ms
            mid_quality: 300ms
            high_quality: 300ms
          congestion_control:
            enabled: true
            allow_pause: true
        turn:
          enabled: true
          bind_addresses: ["${RELAY_BIND_IP:-${RELAY_IP}}"]
          udp_port: 3478
          # Without TURN_DOMAIN the port is empty, which turns TLS off.
          tls_port: ${TURN_DOMAIN:+443}
          domain: "${TURN_DOMAIN:-}"
          cert_file: /certificates/turn-certificate.pem
          key_file: /certificates/turn-key.pem
          allow_restricted_peer_cidrs: ["${RELAY_IP:?}/32"]
        webhook:
          api_key: conclave
          urls: ["http://127.0.0.1:8000/relay/webhook"]
        logging:
          level: warn

  postgres:
    <<: *service
    image: postgres:17
    ports: ['127.0.0.1:15432:5432']
    environment:
      POSTGRES_USER: conclave
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes: ['postgres:/var/lib/postgresql/data']
    healthcheck:
      test: pg_isready --host=localhost --username=conclave
      interval: 5s
      retries: 12

  redis:
    <<: *service
    image: redis:7.2
    ports: ['127.0.0.1:16379:6379']
    command: [redis-server, --appendonly, 'yes', --requirepass, '${REDIS_PASSWORD:?}']
    volumes: ['redis:/data']

  storage:
    <<: *service
    image: chrislusf/seaweedfs:4.18
    ports: ['127.0.0.1:18333:8333']
    # The filer has no authentication, so everything but the S3 port stays in the container.
    command: >-
      server -dir=/data -ip=127.0.0.1 -ip.bind=127.0.0.1 -master.volumeSizeLimitMB=1024
      -master.volumePreallocate=false -volume.max=0 -s3 -s3.ip.bind=0.0.0.0 -s3.port.iceberg=0
    environment:
      AWS_ACCESS_KEY_ID: conclave
      AWS_SECRET_ACCESS_KEY: ${S3_SECRET_KEY:?}
    volumes: ['storage:/data']

volumes:
  postgres:
  proxy:
  redis:
  static:
  storage:
