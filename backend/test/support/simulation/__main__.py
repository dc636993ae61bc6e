"""The server side of `test/model/`: one JSON command per input line, one reply per output line."""

import json
import sys
from datetime import datetime

from test.support.simulation.simulation import run_simulation


def main() -> None:
    with run_simulation() as simulation:
        for line in sys.stdin:
            command = json.loads(line)
            simulation.set_time(datetime.fromisoformat(command["now"]))
            result = getattr(simulation, command["name"])(**command["arguments"])
            reply = {
                "result": result,
                "events": simulation.take_events(),
                "mailboxes": simulation.describe_mailboxes(),
            }
            print(json.dumps(reply), flush=True)


main()
