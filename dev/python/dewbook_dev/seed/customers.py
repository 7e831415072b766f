from dewbook.core.identifiers import derive_id
from dewbook.core.schemas import Address
from dewbook.customers.schemas import AnnualDate, Customer, CustomerTag, Note, Tag
from dewbook.customers.sync import CUSTOMER, CUSTOMER_TAG, NOTE, TAG
from dewbook_dev.seed.context import SeedContext

# fmt: off
FIRST_NAMES = [
    "Maria", "Tessa", "Noor", "Denise", "Priya", "Elena", "Hannah", "Keisha", "Linda", "Úrsula",
    "Grace", "Monique", "Sofia", "Abigail", "Yuki", "Carmen", "Beth", "Imani", "Rachel", "Mei",
    "Olivia", "Fatima", "Joyce", "Renée", "Tamara", "Lucia", "Erin", "Aisha", "Colleen", "Zoë",
    "Patrice", "Nadia", "Wendy", "Camille", "Dolores", "Simone", "Heather", "Anika", "Gloria",
    "Jasmine", "Ruth", "Bianca", "Shannon", "Leila", "Naomi", "Paula", "Kendra", "Ingrid", "Vivian",
    "Rosa", "Courtney", "Thuy", "Marisol", "Diane", "Esther", "Latoya", "Chloe", "Irene", "Salma",
    "Bridget", "Alma", "Janelle", "Kim", "Teresa", "Molly", "Adriana", "Faith", "Lorraine", "Dana",
    "Celeste", "April",
]
LAST_NAMES = [
    "Alvarez", "Abbott", "Bakshi", "Brooks", "Chandra", "Costa", "Fischer", "Johnson", "Nguyen",
    "O'Neil", "Okafor", "Dubois", "Ramirez", "Whitaker", "Tanaka", "Ortiz", "Sullivan", "Mensah",
    "Goldberg", "Lin", "Harper", "Rahman", "Edwards", "Lefèvre", "Petrov", "Moreno", "Gallagher",
    "Khan", "Doyle", "Anderson", "Williams", "Haddad", "Park", "Baptiste", "Vega", "Carter",
    "McAllister", "Rao", "Jimenez", "Taylor", "Stein", "Romano", "Kelly", "Farah", "Ito", "Novak",
    "Washington", "Larsen", "Cho", "Delgado", "Bell", "Tran", "Peña", "Hughes", "Adeyemi", "Greene",
    "Martin", "Kowalski", "Youssef", "Quinn", "Silva", "Underwood", "Evans", "Zamora", "Foster",
    "Ibarra", "Lawson", "Price", "Reyes", "Thornton", "Vaughn", "Webb", "Young",
]
# fmt: on
STREETS = ["Pecan Grove Dr", "Bluebonnet Ln", "Cedar Hollow Rd", "Lakeview Ave", "Juniper Ct"]
CITIES = [("Austin", "78745"), ("Round Rock", "78664"), ("Buda", "78610"), ("Kyle", "78640")]
AREA_CODES = ["512", "737", "210", "830", "254"]
SKIN_TYPES = ["Dry", "Normal", "Combination", "Oily", "Sensitive", None]
TAG_PROBABILITIES = {"VIP": 0.15, "Hostess": 0.1, "Skin care": 0.3, "Bridal": 0.05}
NOTES = [
    "Prefers fragrance-free. Goes one shade darker in summer.",
    "Works night shifts, so text after 2 pm.",
    "Loved the serum sample. Wants to try the night oil next.",
    "Her sister is getting married in June and may book a party.",
    "Leave orders in the blue box on the porch.",
]


def seed_customers(context: SeedContext) -> list[Customer]:
    unit, random = context.unit, context.random
    customers = [_create_customer(context, index) for index in range(context.size.customer_count)]
    for customer in customers:
        unit.put_record(CUSTOMER, customer)
        if random.random() < 0.3:
            note = Note(
                id=context.create_id(),
                customer_id=customer.id,
                body=random.choice(NOTES),
                created_at=context.get_past_time(random.randrange(60), 12),
                updated_at=unit.now,
            )
            unit.put_record(NOTE, note)

    for name, probability in TAG_PROBABILITIES.items():
        tag = Tag(id=derive_id("tag", name.lower()), name=name, updated_at=unit.now)
        unit.put_record(TAG, tag)
        for customer in random.sample(customers, round(probability * len(customers))):
            link = CustomerTag(
                id=derive_id("customerTag", customer.id, tag.id),
                customer_id=customer.id,
                tag_id=tag.id,
                is_active=True,
                updated_at=unit.now,
            )
            unit.put_record(CUSTOMER_TAG, link)
    return customers


def _create_customer(context: SeedContext, index: int) -> Customer:
    random = context.random
    # The two lists have coprime lengths, so the first 5,183 full names are distinct.
    first_name = FIRST_NAMES[index % len(FIRST_NAMES)]
    last_name = LAST_NAMES[index % len(LAST_NAMES)]
    mailbox = "".join(c for c in f"{first_name}{last_name}".lower() if "a" <= c <= "z")
    city, postal_code = random.choice(CITIES)
    address = Address(
        street=f"{random.randrange(100, 9900)} {random.choice(STREETS)}",
        city=city,
        region="TX",
        postal_code=postal_code,
    )
    # The fifth customer's birthday is today, so that the Today screen has one to show.
    birthday = context.get_local_date(0 if index == 4 else random.randrange(1, 365))
    anniversary = context.get_local_date(random.randrange(1, 365))
    created_at = context.get_past_time(context.size.history_days + random.randrange(400), 12)
    has_all_details = index < 5
    return Customer(
        id=context.create_id(),
        first_name=first_name,
        last_name=last_name,
        phones=[f"({AREA_CODES[index // 100 % len(AREA_CODES)]}) 555-01{index % 100:02}"],
        email=f"{mailbox}@example.com" if has_all_details or random.random() < 0.8 else None,
        address=address if has_all_details or random.random() < 0.7 else None,
        birthday=AnnualDate(month=birthday.month, day=birthday.day),
        anniversary=(
            AnnualDate(month=anniversary.month, day=anniversary.day)
            if random.random() < 0.3
            else None
        ),
        skin_type=random.choice(SKIN_TYPES),
        created_at=created_at,
        updated_at=created_at,
    )
