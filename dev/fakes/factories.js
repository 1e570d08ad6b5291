import { calculateRetailPrice } from '../../src/domain/money';

const BUSINESS_ID = 'b0000000-0000-4000-8000-000000000001';
const MEMBER_ID = 'a0000000-0000-4000-8000-000000000001';
const MEMBER_EMAIL = 'owner@dealer.example';
const MARGIN_PCT = 15;

const STATUS_HISTORIES = {
  listed: ['listed'],
  offShelf: ['listed', 'offShelf'],
  sold: ['listed', 'sold'],
  returned: ['listed', 'sold', 'returned'],
};

const CATEGORY_FIELDS = {
  car: {
    brand: 'Mazda',
    model: '3',
    carDetails: { regMonth: '2021-08', coeExpiry: '2031-08-14', mileageKm: 41_000 },
  },
  bag: { brand: 'Hermès', model: 'Kelly 28', luxuryDetails: { boxContents: [] } },
  jewellery: { brand: 'Cartier', model: 'Love Bracelet', luxuryDetails: { boxContents: [] } },
  watch: { brand: 'Rolex', model: 'Submariner' },
  other: { brand: 'DJI', model: 'Mavic 3' },
};

let idCount = 0;

/** Returns the next UUID of a deterministic sequence. */
export function createId() {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

export const buildBusiness = (overrides) => ({
  id: BUSINESS_ID,
  name: 'Example Motors',
  registrationNo: '202012345K',
  sectors: ['usedCars'],
  status: 'active',
  marginPct: MARGIN_PCT,
  currency: 'SGD',
  appliedAt: '2026-01-05T02:00:00Z',
  activatedAt: '2026-01-07T02:00:00Z',
  supportEmail: 'support@marketplace.example',
  ...overrides,
});

export const buildMember = (overrides) => ({
  id: MEMBER_ID,
  businessId: BUSINESS_ID,
  email: MEMBER_EMAIL,
  role: 'owner',
  createdAt: '2026-01-05T02:00:00Z',
  joinedAt: '2026-01-05T02:00:00Z',
  ...overrides,
});

export function buildPhoto({ id = createId(), ...overrides } = {}) {
  return { id, blobKey: id.replaceAll('-', ''), width: 1600, height: 1600, ...overrides };
}

const buildAttributes = (category = 'car') => ({
  category,
  materials: [],
  condition: 'good',
  ownPrice: 10_000_000,
  carDetails: null,
  luxuryDetails: null,
  ...CATEGORY_FIELDS[category],
});

/** Returns the `fields` of a createItem operation. */
export const buildItemFields = (overrides = {}) => ({
  ...buildAttributes(overrides.category),
  photoIds: [createId()],
  ...overrides,
});

function buildStatusEvents(status, at) {
  return STATUS_HISTORIES[status].map((to, index, history) => {
    const isMerchant = to === 'listed' || to === 'offShelf';
    return {
      id: createId(),
      from: history[index - 1] ?? null,
      to,
      at,
      actor: isMerchant ? 'merchant' : 'marketplace',
      memberEmail: isMerchant ? MEMBER_EMAIL : null,
    };
  });
}

/** Returns an item whose details, retail price and history fit its category, price and status. */
export function buildItem(overrides = {}) {
  const { status = 'listed', createdAt = new Date().toISOString() } = overrides;
  const attributes = buildAttributes(overrides.category);
  return {
    id: createId(),
    revision: 1,
    ...attributes,
    retailPrice: calculateRetailPrice(overrides.ownPrice ?? attributes.ownPrice, MARGIN_PCT),
    status,
    deleted: false,
    stockReference: '',
    notes: '',
    createdAt,
    listedAt: createdAt,
    soldAt: STATUS_HISTORIES[status].includes('sold') ? createdAt : null,
    returnedAt: status === 'returned' ? createdAt : null,
    updatedAt: createdAt,
    photos: [buildPhoto()],
    statusEvents: buildStatusEvents(status, createdAt),
    priceEvents: [],
    ...overrides,
  };
}
