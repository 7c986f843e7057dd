#!/usr/bin/env bash
# Makes sure that the browser tests have a Chromium.
set -euo pipefail

if [ -n "${CHROMIUM:-}" ] || command -v chromium-headless-shell chromium >/dev/null; then exit 0; fi

if [ "$(id -u)" = 0 ] && command -v apt-get >/dev/null; then
  apt-get update -qq
  DEBIAN_FRONTEND=noninteractive apt-get install -y -qq chromium-headless-shell
else
  e2e/node_modules/.bin/playwright install chromium
fi
