"""Serves the fake ECB on loopback. Its service URL is http://127.0.0.1:PORT/service."""

import argparse

import uvicorn

from dev.fake_ecb.app import create_fake_ecb

parser = argparse.ArgumentParser(prog="python -m dev.fake_ecb", description=__doc__)
parser.add_argument("--port", type=int, required=True)
uvicorn.run(create_fake_ecb(), host="127.0.0.1", port=parser.parse_args().port, log_level="warning")
