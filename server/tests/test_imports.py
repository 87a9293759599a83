import re
from collections import defaultdict
from graphlib import TopologicalSorter
from pathlib import Path

import curlprint

SOURCE_DIRECTORY = Path(curlprint.__file__).parent
ENTRY_MODULE_SUFFIXES = ("router.py", "dependencies.py", "cli.py")


def test_packages_import_one_way_below_their_routers_and_commands():
    imports_by_package = defaultdict(set)
    for path in SOURCE_DIRECTORY.rglob("*.py"):
        if not path.name.endswith(ENTRY_MODULE_SUFFIXES):
            package = path.relative_to(SOURCE_DIRECTORY).parts[0].removesuffix(".py")
            imports = re.findall(r"^from curlprint\.(\w+)", path.read_text("utf-8"), re.MULTILINE)
            imports_by_package[package] |= set(imports) - {package}

    # A cycle raises `CycleError`, which names its packages.
    assert set(TopologicalSorter(imports_by_package).static_order()) == set(imports_by_package)
