#!/usr/bin/env bash
# Runs the IPP client against CUPS's ippeveprinter. `npm run test:printer` starts this in private
# network and mount namespaces, so the daemons that ippeveprinter needs see only loopback.
set -euo pipefail

if [ -n "$(ip -oneline link show up)" ]; then
  echo 'A network interface is up. Run this script through `npm run test:printer`.' >&2
  exit 1
fi

ip link set lo up
mount -t tmpfs tmpfs /run
mkdir /run/dbus
trap 'kill $(cat /run/avahi-daemon/pid /run/dbus/pid)' EXIT
dbus-daemon --system
avahi-daemon --daemonize --no-rlimits

node_modules/.bin/jest --runInBand --config test/printer/jest.config.js
