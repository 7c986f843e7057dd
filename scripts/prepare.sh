#!/bin/sh
# npm runs this before it packs the command, also when it installs from a git URL.
# pnpm runs it too, during the install that the build itself starts.
case "$npm_config_user_agent" in pnpm*) exit 0 ;; esac

# A global install passes its settings down, and they would send the workspace's install there too.
unset npm_config_global npm_config_prefix npm_config_omit NODE_ENV
make build >&2
