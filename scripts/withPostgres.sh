#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL pointing at a throwaway PostgreSQL server.
set -euo pipefail

if [ -n "${TEST_DATABASE_URL:-}" ]; then exec "$@"; fi

initdb=$(command -v initdb || ls /usr/lib/postgresql/*/bin/initdb 2>/dev/null | tail -n 1 || true)
if [ -z "$initdb" ]; then
  echo "PostgreSQL is not installed, so this runs on the embedded database alone."
  exec "$@"
fi

folder=$(mktemp -d)
port=$(node -e 'const s = net.createServer().listen(0, "127.0.0.1", () => { console.log(String(s.address().port)); s.close(); })')
# PostgreSQL refuses to run as root.
owner=()
if [ "$(id -u)" = 0 ]; then
  chown postgres "$folder"
  owner=(runuser -u postgres --)
fi
server() { (cd "$folder" && ${owner[@]+"${owner[@]}"} "$(dirname "$initdb")/$1" -D "$folder/data" "${@:2}" >/dev/null); }

server initdb -A trust -U postgres -E UTF8
server pg_ctl -w -l "$folder/log" -o "-p $port -k $folder -c max_connections=200" start
trap 'server pg_ctl -m immediate stop; rm -rf "$folder"' EXIT

TEST_DATABASE_URL="postgres://postgres@127.0.0.1:$port/postgres" "$@"
