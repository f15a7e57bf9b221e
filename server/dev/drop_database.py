"""Drops the database that DATABASE_URL names: python -m dev.drop_database"""

import asyncio
import os

from dev.databases import drop_database

if __name__ == "__main__":
    asyncio.run(drop_database(os.environ["DATABASE_URL"]))
