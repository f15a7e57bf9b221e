"""Prints the OpenAPI document: python -m demitasse.openapi"""

import json

from demitasse.app import create_routed_app

if __name__ == "__main__":
    print(json.dumps(create_routed_app().openapi(), indent=2))
