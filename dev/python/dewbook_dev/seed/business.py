from random import Random

from dewbook.core.schemas import Address
from dewbook.profiles.sync import PROFILE, get_profile
from dewbook.sync.unit_of_work import UnitOfWork
from dewbook_dev.seed.catalog import generate_catalog
from dewbook_dev.seed.context import DATASET_SIZES, DatasetName, SeedContext
from dewbook_dev.seed.customers import seed_customers
from dewbook_dev.seed.incoming_shipment import seed_incoming_shipment
from dewbook_dev.seed.inventory import seed_inventory
from dewbook_dev.seed.messages import seed_messages
from dewbook_dev.seed.planning import seed_planning
from dewbook_dev.seed.stock_use import seed_stock_use
from dewbook_dev.seed.tickets import TAX_RATE_PPM, seed_tickets


def seed_business(unit: UnitOfWork, dataset: DatasetName, seed: int) -> None:
    """Write one consultant's records. Equal `dataset`, `seed` and date give equal records."""
    if dataset == "empty":
        return
    context = SeedContext(unit, DATASET_SIZES[dataset], Random(seed))
    products = generate_catalog(context.size.product_count)
    _seed_profile(unit)
    customers = seed_customers(context)
    tickets = seed_tickets(context, customers, products)
    seed_inventory(context, products, tickets)
    seed_planning(context, customers, tickets)
    seed_stock_use(context, products)
    seed_incoming_shipment(unit, products)
    seed_messages(context, customers)


def _seed_profile(unit: UnitOfWork) -> None:
    profile = get_profile(unit)
    address = Address(street="418 Larkspur Way", city="Austin", region="TX", postal_code="78748")
    values = {"phone": "(512) 555-0188", "address": address, "default_tax_rate_ppm": TAX_RATE_PPM}
    unit.put_record(PROFILE, profile.model_copy(update=values))
