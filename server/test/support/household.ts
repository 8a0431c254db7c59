export const HOUSEHOLD = [
  ['Blue suitcase', 'luggage'],
  ['Red suitcase', 'luggage'],
  ['Cabin bag', 'luggage'],
  ['Green backpack', 'backpack'],
  ['Рюкзак Маши', 'backpack'],
  ['Laptop', 'laptop'],
  ['Camera', 'camera'],
  ['Chìa khóa', 'keys'],
  ['Dog collar', 'pet'],
];

/** Gives an owner Premium and a family's nine tags. `fields` adds to the tags that it names. */
export async function createHousehold(owner, fields = {}) {
  await owner.buy('monthly');
  const tags = [];
  for (const [name, itemType] of HOUSEHOLD) {
    tags.push(await owner.createTag({ name, itemType, ...fields[name] }));
  }
  return tags;
}

/** In the order in which the tags were made. */
export const storedModes = async (owner) =>
  (await owner.get('/tags')).body.tags.map(({ mode }) => mode).reverse();
