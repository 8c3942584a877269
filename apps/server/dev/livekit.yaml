# The media relay for development and tests. scripts/stack/commands.ts fills in the variables.
port: ${RELAY_PORT}
bind_addresses: ["${BIND_ADDRESS}"]
keys:
  ${RELAY_API_KEY}: ${RELAY_API_SECRET}
token_revocation:
  enabled: true
room:
  auto_create: false
rtc:
  node_ip: ${HOST}
  use_external_ip: false
  tcp_port: ${RELAY_TCP_PORT}
  udp_port: ${RELAY_UDP_PORT}
  enable_loopback_candidate: true
  ips:
    includes: ["${HOST}/32"]
  # Without an entry here the relay sends clients to public STUN hosts. A local network needs no
  # answer. It must not be udp_port: WebRTC drops media from a STUN address and falls back to TCP.
  stun_servers: ["${HOST}:${RELAY_TCP_PORT}"]
  # A newcomer waits for a keyframe, which by default is requested at most once a second.
  pli_throttle:
    low_quality: 200ms
    mid_quality: 300ms
    high_quality: 300ms
  congestion_control:
    enabled: true
    allow_pause: true
webhook:
  api_key: ${RELAY_API_KEY}
  urls: ["http://127.0.0.1:${SERVER_PORT}/relay/webhook"]
logging:
  level: warn
