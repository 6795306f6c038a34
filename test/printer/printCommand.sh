#!/usr/bin/env bash
# ippeveprinter runs this for each job. While $FAULT_PATH exists, the printer reports its content
# as a printer-state-reasons value and the job does not finish.
if [ -e "$FAULT_PATH" ]; then
  reason=$(cat "$FAULT_PATH")
  echo "STATE: +$reason" >&2
  while [ -e "$FAULT_PATH" ]; do sleep 0.1; done
  echo "STATE: -$reason" >&2
fi
