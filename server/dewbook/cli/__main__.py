import sys

from dewbook.cli.main import run_cli

if __name__ == "__main__":
    sys.exit(run_cli(sys.argv[1:]))
