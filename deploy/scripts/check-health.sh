#!/usr/bin/env bash
# Restarts each running Haru service that does not respond. Needs CELERY_BROKER_URL.
set -euo pipefail

celery_path="$(dirname "$0")/../../backend/.venv/bin/celery"

check_unit() {
  local name="${1%.service}"
  local instance="${name#*@}"
  case "$name" in
    haru-api@*)
      curl --silent --fail --max-time 5 --retry 3 --retry-all-errors \
        "http://${UVICORN_HOST:-127.0.0.1}:$instance/health/live"
      ;;
    haru-worker@*)
      "$celery_path" inspect --timeout 10 --destination "$instance@$HOSTNAME" ping
      ;;
    haru-beat)
      # Beat saves its schedule every three minutes.
      [[ -n "$(find /var/lib/haru-beat -type f -mmin -10)" ]]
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
