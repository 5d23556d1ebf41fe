"""Writes small dictionary source files."""

from xml.sax.saxutils import escape
from zipfile import ZipFile

VOLUBILIS_HEADER = {
    "phonetics": "THAIPHON\nArial 11",
    "thai": "THA (Thai)\nTahoma 11",
    "english": "ENG (English)",
    "type": "TYPE",
    "usage": "USAGE",
    "classifiers": "CLASSIF",
    "level": "LEVEL",
}
WORKBOOK_XML = (
    '<workbook xmlns:r="http://schemas.openxmlformats.org/officeDocument/2006/relationships">'
    '<sheets><sheet name="Words" sheetId="1" r:id="sheet"/></sheets></workbook>'
)
RELATIONSHIP_XML = (
    '<Relationships><Relationship Id="{}" Target="{}" '
    'Type="http://schemas.openxmlformats.org/officeDocument/2006/relationships/{}"/>'
    "</Relationships>"
)


def write_core_file(content_directory, *rows):
    path = content_directory / "dictionary" / "words.tsv"
    path.parent.mkdir(exist_ok=True)
    header = "thai\tromanisation\tpos\tmeanings\tclassifiers"
    path.write_text("\n".join([header, *rows]), encoding="utf-8")
    return path


def write_wikipron_file(directory, *rows):
    path = directory / "wikipron.tsv"
    path.write_text("\n".join(["งู\tŋ uː ˧", *rows]), encoding="utf-8")
    return path


def build_volubilis_row(thai, phonetics, english, **cells):
    return {"thai": thai, "phonetics": phonetics, "english": english, "type": "n.", **cells}


def write_volubilis_file(directory, *rows, header=VOLUBILIS_HEADER):
    sheet_rows = "".join(format_row(row) for row in [{"phonetics": "Title"}, header, *rows])
    path = directory / "volubilis.xlsx"
    with ZipFile(path, "w") as archive:
        archive.writestr(
            "_rels/.rels", RELATIONSHIP_XML.format("book", "xl/workbook.xml", "officeDocument")
        )
        archive.writestr("xl/workbook.xml", WORKBOOK_XML)
        archive.writestr(
            "xl/_rels/workbook.xml.rels", RELATIONSHIP_XML.format("sheet", "sheet.xml", "worksheet")
        )
        archive.writestr(
            "xl/sheet.xml", f"<worksheet><sheetData>{sheet_rows}</sheetData></worksheet>"
        )
    return path


def format_row(row):
    cells = "".join(
        f'<c t="inlineStr"><is><t>{escape(row.get(key, ""))}</t></is></c>'
        for key in VOLUBILIS_HEADER
    )
    return f"<row>{cells}</row>"
