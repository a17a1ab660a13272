import type { Plan } from "./plan";

const NAME_STEMS =
  `Abbey Acacia Albion Alma Anchor Archer Ash Aspen Baker Barley Beech Bell Birch
  Bishop Blossom Bramble Brewery Brook Canal Cedar Chandler Chapel Cherry Chestnut Church Clarence
  Clover College Cooper Corn Cornwall Cromwell Crown Curlew Dale Damson Dover Draper Dyer Elder Elm
  Falcon Fern Ferry Finch Fletcher Forge Foundry Fox Garden Glebe Glover Granary Grange Harper
  Hawthorn Hazel Heather Holly Hope Ivy Jubilee Juniper Kestrel Kiln King Lark Laurel Lavender Lime
  Linden Linnet Malt Manor Maple Mason Meadow Mercer Mill Milton Mulberry Myrtle Nelson Newton Oak
  Orchard Osprey Paddock Pear Pilgrim Plover Poplar Potter Primrose Priory Prospect Quarry Rectory
  Regent Robin Rope Rose Rowan Saddler Saffron School Shepherd Silver Sorrel Spring Swallow Swan
  Sycamore Tanner Teasel Temple Thistle Trinity Union Vine Walnut Warren Weaver Well Wheat Willow
  Windmill Wool Wren Yarrow Yew York`.split(/\s+/);

/** Returns a function that draws a name with one of `suffixes`, unique while any is left. */
export function createNameSource(
  plan: Plan,
): (suffixes: readonly string[]) => string {
  const unusedStemsBySuffix = new Map<string, string[]>();
  return (suffixes) => {
    const suffix = plan.drawItem(suffixes);
    const unusedStems = unusedStemsBySuffix.get(suffix);
    const stems = unusedStems?.length ? unusedStems : NAME_STEMS;
    const stem = plan.drawItem(stems);
    unusedStemsBySuffix.set(
      suffix,
      stems.filter((other) => other !== stem),
    );
    return `${stem} ${suffix}`;
  };
}
