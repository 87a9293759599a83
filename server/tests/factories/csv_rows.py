from curlprint.catalog.importer.csv_reader import CsvRow


def build_csv_row(*, line_number=2, surplus_cell_count=0, **cells):
    defaults = {"name": "Gel", "brand": "Verda", "category": "gel", "ingredients": "Water, PVP"}
    return CsvRow(line_number, defaults | cells, surplus_cell_count)
