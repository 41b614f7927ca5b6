"""The category tree. The ECB's own categorisations cover only about half of its datasets."""

from collections.abc import Collection

from eurogauge.datasets.schemas import Category

# Category id, name and dataset ids. The most used datasets come first, and closed ones last.
CATEGORY_TABLE = (
    ("01", "Policy and exchange rates", "EXR FM ILM OMO BKN BNT TGB EFS WTS"),
    ("02", "Money, credit and banking", "BSI MIR MFI RIR"),
    ("03", "Financial corporations", "IVF ICB ICO LIG PFBR PFB PFBM FVC OFI SSI ICPF"),
    (
        "04",
        "Markets and interest rates",
        "FM EST IRS YC MIR CSEC SHSS MMSR EMMS CISS CLIFS CMT FCI FXI IFI DCM STP SEC SHS EON",
    ),
    (
        "05",
        "Macroeconomic statistics",
        "HICP MNA LFSI GFS RESR STBS MPD ENA IESS JVS LCI INW EWT EDP E09 E11 QSA DWA RESC RESV "
        "RESH AGR CAR NEC AME IDCM IDCS RTD STS DD JVC IEAF IEAQ CPP RPP RPV SHI ESA GST ICP",
    ),
    ("06", "Balance of payments", "BPS TRD RAS BP6 RA6 BOP ESB RA ST1 ST3"),
    ("07", "Banking supervision", "SUP CBD2 KRI RAI RDE RDF CBD"),
    (
        "08",
        "Payments statistics",
        "PAY PCP PCT PDD PEM PIS PMC PPC PCN PTN PTT PLB PST PSN CCP SEE SST BSP SSP PSS",
    ),
    ("09", "Surveys", "BLS CES SPF SAFE ECS SUR SESFOD MMS"),
)


def build_categories(dataset_ids: Collection[str]) -> list[Category]:
    """Return the categories that hold any of dataset_ids. "Other" holds the ids not in the table."""
    rows = [
        (category_id, name, [member for member in members.split() if member in dataset_ids])
        for category_id, name, members in CATEGORY_TABLE
    ]
    categorised_ids = {member for _, _, members in rows for member in members}
    rows.append(("other", "Other", sorted(set(dataset_ids) - categorised_ids)))
    return [
        Category(id=category_id, name=name, parent_id=None, dataset_ids=members)
        for category_id, name, members in rows
        if members
    ]
