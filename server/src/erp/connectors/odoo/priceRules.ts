import {
  addDays,
  compareDecimals,
  getLocalDate,
  listDistinct,
  PRICE_LIST_ITEM_DEFAULTS,
  selectPrice,
} from '@trajin/domain';
import type {ErpPrice, ErpPriceList, ErpRead, RecordProblem} from '../connector.ts';
import {readDecimal, readText} from '../values.ts';
import {calculatePrice, canEvaluateRule, type BasePrice} from './calculatePrice.ts';
import {getRelatedId, type OdooRecord} from './odooClient.ts';

export const PRICE_RULE_FIELDS = [
  'name',
  'pricelist_id',
  'applied_on',
  'product_id',
  'product_tmpl_id',
  'categ_id',
  'min_quantity',
  'date_start',
  'date_end',
  'compute_price',
  'base',
  'fixed_price',
  'percent_price',
  'price_discount',
  'price_round',
  'price_surcharge',
  'price_min_margin',
  'price_max_margin',
];

const TARGET_FIELDS: Record<string, string> = {
  '0_product_variant': 'product_id',
  '1_product': 'product_tmpl_id',
  '2_product_category': 'categ_id',
};

export interface CompanyCalendar {
  today: string;
  timeZone: string;
}

export interface PricedProduct extends BasePrice {
  id: number;
  templateId: number | null;
  /** The product's category and its ancestors. */
  categoryIds: number[];
}

type Conditions = Pick<ErpPrice, 'minQty' | 'validFrom' | 'validTo'>;

interface Rule extends Conditions {
  record: OdooRecord;
}

/** Expands the rules of one list into prices per product. A product with a rule that has no exact equivalent gets none. */
export function evaluatePriceList(
  priceList: ErpPriceList,
  records: OdooRecord[],
  products: PricedProduct[],
  {today, timeZone}: CompanyCalendar,
): Omit<ErpRead<ErpPrice>, 'isComplete'> {
  const currentRules = records
    .map(record => convertRule(record, timeZone))
    .filter(rule => (rule.validTo ?? today) >= today);
  const rulesByTarget = Map.groupBy(
    currentRules,
    ({record}) => `${record.applied_on}/${getRelatedId(record[TARGET_FIELDS[String(record.applied_on)]])}`,
  );
  const rows: ErpPrice[] = [];
  const problemsByRuleId = new Map<number, RecordProblem>();

  function reportRule({record}: Rule, code: string): void {
    problemsByRuleId.set(record.id, {
      externalId: `rule-${record.id}`,
      label: `${priceList.name}: ${readText(record.name)}`,
      code,
      details: {},
    });
  }

  for (const product of products) {
    const rules = removeShadowedRules(
      listTargets(product)
        .flatMap(target => rulesByTarget.get(target) ?? [])
        .sort(comparePrecedence),
    );
    const unsupportedRule = rules.find(rule => !canEvaluateRule(rule.record));
    if (unsupportedRule) {
      reportRule(unsupportedRule, 'erpPriceRuleUnsupported');
      continue;
    }
    const prices = rules.map(({record, ...conditions}) => ({
      ...conditions,
      ...calculatePrice(record, product),
      priceListExternalId: priceList.externalId,
      productExternalId: String(product.id),
    }));
    const datedRule = rules.find(hasDates);
    if (datedRule && !selectsSamePrices(prices, today)) {
      reportRule(datedRule, 'erpPriceRulesOverlap');
      continue;
    }
    rows.push(...prices);
  }
  return {rows, problems: [...problemsByRuleId.values()]};
}

function convertRule(record: OdooRecord, timeZone: string): Rule {
  const convertDate = (utcTime: unknown): string | null =>
    utcTime ? getLocalDate(new Date(`${utcTime}Z`), timeZone) : null;
  return {
    record,
    minQty: readDecimal(record.min_quantity, 3),
    validFrom: convertDate(record.date_start),
    validTo: convertDate(record.date_end),
  };
}

function listTargets({id, templateId, categoryIds}: PricedProduct): string[] {
  return [
    `0_product_variant/${id}`,
    `1_product/${templateId}`,
    ...categoryIds.map(categoryId => `2_product_category/${categoryId}`),
    '3_global/null',
  ];
}

/** Odoo applies the first matching rule in this order. */
function comparePrecedence(left: Rule, right: Rule): number {
  return (
    String(left.record.applied_on).localeCompare(String(right.record.applied_on)) ||
    compareDecimals(right.minQty, left.minQty) ||
    Number(getRelatedId(right.record.categ_id)) - Number(getRelatedId(left.record.categ_id)) ||
    right.record.id - left.record.id
  );
}

function hasDates({validFrom, validTo}: Conditions): boolean {
  return validFrom !== null || validTo !== null;
}

/** Removes the rules that never apply because an earlier, permanent rule matches first. */
function removeShadowedRules(rules: Rule[]): Rule[] {
  return rules.filter(
    (rule, index) =>
      !rules.slice(0, index).some(earlier => !hasDates(earlier) && compareDecimals(earlier.minQty, rule.minQty) <= 0),
  );
}

/** Trajín takes the cheaper of a promotion and the standing price, Odoo the first match. Compares them at every boundary. */
function selectsSamePrices(prices: ErpPrice[], today: string): boolean {
  const product = {id: '', basePrice: '0'};
  const priceListItems = prices.map(price => ({
    ...PRICE_LIST_ITEM_DEFAULTS,
    ...price,
    id: '',
    updatedAt: '',
    priceListId: '',
    productId: product.id,
  }));
  const dates = listDistinct([
    today,
    ...prices.flatMap(({validFrom, validTo}) => [validFrom, validTo && addDays(validTo, 1)]),
  ]).filter(date => date >= today);
  return dates.every(date =>
    prices.every(({minQty: qty}) => {
      const expected = prices.find(
        price =>
          compareDecimals(price.minQty, qty) <= 0 &&
          (price.validFrom ?? date) <= date &&
          date <= (price.validTo ?? date),
      );
      const actual = selectPrice({product, priceListItems, qty, date}).priceListItem;
      return actual?.price === expected?.price && actual?.discountPct === expected?.discountPct;
    }),
  );
}
