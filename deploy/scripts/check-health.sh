#!/usr/bin/env bash
# Restarts each running Haru service that does not respond. Needs CELERY_BROKER_URL.
set -euo pipefail

bin_directory="$(dirname "$0")/../../backend/.venv/bin"

# Without the broker, a healthy worker cannot answer and a healthy beat cannot publish.
is_broker_down() {
  ! "$bin_directory/python" -c 'import os, redis
redis.from_url(os.environ["CELERY_BROKER_URL"], socket_timeout=5).ping()' 2>/dev/null
}

check_unit() {
  local name="${1%.service}"
  local instance="${name#*@}"
  case "$name" in
    haru-api@*)
      curl --silent --fail --max-time 5 --retry 3 --retry-all-errors \
        "http://${UVICORN_HOST:-127.0.0.1}:$instance/health/live"
      ;;
    haru-worker@*)
      is_broker_down ||
        "$bin_directory/celery" inspect --timeout 10 --destination "$instance@$HOSTNAME" ping
      ;;
    haru-beat)
      # Beat saves its schedule every three minutes.
      [[ -n "$(find /var/lib/haru-beat -type f -mmin -10)" ]] || is_broker_down
      ;;
  esac
}

systemctl list-units --plain --no-legend --type=service --state=running 'haru-*' |
  while read -r unit _; do
    if ! check_unit "$unit" >/dev/null; then
      echo "$unit failed its health check and is being restarted." >&2
      systemctl try-restart "$unit"
    fi
  done
