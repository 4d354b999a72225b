// The streets are in Madrid; the businesses, their owners and their tax IDs are fictitious.
import {createId, CUSTOMER_DEFAULTS, validateTaxId, type Customer} from '@trajin/domain';
import type {EditedRow} from '../../mobile/src/services/saveMasterRows.ts';
import type {DemoPrices} from './products.ts';

/** How a customer buys and pays, with the terms that go with it. */
const PROFILE_TERMS = {
  cash: {},
  shop: {},
  surchargeShop: {appliesSurcharge: true, paymentDays: 10},
  preSale: {paymentDays: 15, creditLimit: '3000.00', notes: 'Entregar antes de las 12, por la puerta de la cocina.'},
  latePayer: {paymentDays: 7, creditLimit: '1500.00'},
  monthly: {paymentDays: 30, invoicingMode: 'monthly', notes: 'El albarán lo firma el encargado de turno.'},
} satisfies Record<string, Partial<Customer>>;

type Profile = keyof typeof PROFILE_TERMS;
type CustomerEntry = [tradeName: string, name: string, street: string, lat: number, lng: number, profile: Profile];

interface District {
  name: string;
  postalCode: string;
  /** In visiting order. */
  entries: CustomerEntry[];
}

const DISTRICTS: District[] = [
  {
    name: 'La Latina',
    postalCode: '28005',
    entries: [
      ['Taberna El Botijo Azul', 'Tabernas Olmedo SL', 'Calle de Segovia 17', 40.4139, -3.7117, 'cash'],
      ['Café Las Vistillas', 'Cafés Arroyo Peña SL', 'Calle de Bailén 33', 40.4121, -3.7139, 'cash'],
      ['Ultramarinos Remedios', 'Remedios Calvo Sanz', 'Calle de Don Pedro 8', 40.4114, -3.7121, 'surchargeShop'],
      ['Bar Los Tres Candiles', 'Hermanos Tejero SL', 'Calle de Calatrava 22', 40.4094, -3.7125, 'cash'],
      ['Mesón La Alacena', 'Restauración Alacena SL', 'Calle de Toledo 104', 40.4079, -3.7108, 'preSale'],
      ['Cervecería El Chaflán', 'Chaflán Castizo SL', 'Calle de la Arganzuela 9', 40.4081, -3.7091, 'latePayer'],
      ['Hostal Curtidores', 'Hospedajes Ribera SL', 'Ribera de Curtidores 14', 40.4088, -3.7072, 'monthly'],
      ['Bodega Cascorro', 'Vinos y Tapas Lara SL', 'Plaza de Cascorro 6', 40.4104, -3.7073, 'cash'],
      ['Alimentación La Cebada', 'Comercial Cebada SL', 'Plaza de la Cebada 3', 40.4109, -3.7096, 'shop'],
      ['Casa Anselmo', 'Fogones de Anselmo SL', 'Cava Baja 28', 40.4125, -3.7092, 'preSale'],
    ],
  },
  {
    name: 'Chamberí',
    postalCode: '28010',
    entries: [
      ['Bar La Glorieta', 'Glorieta Hostelera SL', 'Calle de Luchana 7', 40.4297, -3.7012, 'cash'],
      ['Cafetería Trafalgar', 'Desayunos Robledo SL', 'Calle de Trafalgar 12', 40.4313, -3.7009, 'cash'],
      ['Mantequería Julián', 'Julián Prieto Vidal', 'Calle de Palafox 19', 40.4319, -3.7022, 'surchargeShop'],
      ['Vermutería Olavide', 'Aperitivos Olavide SL', 'Plaza de Olavide 4', 40.4329, -3.7011, 'cash'],
      ['Restaurante El Almendro', 'Cocina del Almendro SL', 'Calle de Eloy Gonzalo 21', 40.4342, -3.7006, 'preSale'],
      ['Taberna La Parra', 'Parra y Molina SL', 'Calle de Santa Engracia 58', 40.4349, -3.6986, 'latePayer'],
      ['Residencia Los Olmos', 'Residencial Olmos SL', 'Calle de Viriato 63', 40.4361, -3.6962, 'monthly'],
      ['Asador Zurbano', 'Brasas de Castilla SL', 'Calle de Zurbano 49', 40.4332, -3.6929, 'preSale'],
    ],
  },
  {
    name: 'Arganzuela',
    postalCode: '28045',
    entries: [
      ['Bar El Andén', 'Andén Sur Hostelería SL', 'Paseo de las Delicias 18', 40.4052, -3.6932, 'cash'],
      ['Churrería La Estrella', 'Masas Estrella SL', 'Calle de Áncora 11', 40.4032, -3.6915, 'cash'],
      ['Frutos Secos Amparo', 'Amparo Gil Navarro', 'Calle de Canarias 40', 40.4016, -3.6921, 'surchargeShop'],
      ['Cafetería Ferrocarril', 'Cafeterías Nieto SL', 'Calle del Ferrocarril 22', 40.4006, -3.6958, 'cash'],
      ['Marisquería Ría Alta', 'Mariscos Ría Alta SL', 'Calle de Embajadores 152', 40.3981, -3.6972, 'preSale'],
      ['Bar La Chopera', 'Chopera Ocio SL', 'Paseo de la Chopera 25', 40.3946, -3.6989, 'latePayer'],
      ['Hotel Puerta del Río', 'Hotelera Manzanares SL', 'Plaza de Legazpi 5', 40.3912, -3.6951, 'monthly'],
      ['Supermercado Bolívar', 'Autoservicios Vera SL', 'Calle de Bolívar 16', 40.3922, -3.6922, 'shop'],
      ['Casa Eulalia', 'Comidas Eulalia SL', 'Calle de Alicante 3', 40.3949, -3.6936, 'preSale'],
    ],
  },
  {
    name: 'Retiro',
    postalCode: '28009',
    entries: [
      ['Café del Estanque', 'Terrazas Estanque SL', 'Avenida de Menéndez Pelayo 15', 40.4203, -3.6794, 'cash'],
      ['Taberna Los Madroños', 'Madroños Tapas SL', 'Calle de Menorca 14', 40.4196, -3.6768, 'cash'],
      ['Colmado Narváez', 'Selección Narváez SL', 'Calle de Narváez 46', 40.4187, -3.6749, 'shop'],
      ['Bar El Bulevar', 'Bulevar Cuarenta SL', 'Calle de Ibiza 40', 40.4181, -3.6727, 'cash'],
      ['Arrocería La Barraca Vieja', 'Arroces Albufera SL', 'Calle de Máiquez 32', 40.4172, -3.6718, 'preSale'],
      ['Cervecería La Espiga', 'Espiga Dorada SL', 'Calle de Fernán González 67', 40.4163, -3.6739, 'latePayer'],
      ['Bodegas Santamaría', 'Santamaría e Hijos SL', 'Calle del Doce de Octubre 9', 40.4151, -3.6763, 'cash'],
    ],
  },
];

export type DemoCustomer = EditedRow<'customers'> & {profile: Profile};

/** A DNI for a natural person, since only they can be under the surcharge regime, and otherwise a CIF. */
function createTaxId(profile: Profile, sequence: number): string {
  const prefix = `${profile === 'surchargeShop' ? '9' : 'B'}${9_900_000 + sequence * 137}`;
  return [...'0123456789ABCDEFGHJKLMNPQRSTVWXYZ']
    .map(checkCharacter => prefix + checkCharacter)
    .find(taxId => validateTaxId(taxId).status === 'valid')!;
}

export function buildDemoDistricts({
  hospitalityList,
  shopList,
}: DemoPrices): {name: string; customers: DemoCustomer[]}[] {
  return DISTRICTS.map(({name: districtName, postalCode, entries}, districtIndex) => ({
    name: districtName,
    customers: entries.map(([tradeName, name, street, lat, lng, profile], index) => {
      const sequence = (districtIndex + 1) * 100 + index + 1;
      return {
        ...CUSTOMER_DEFAULTS,
        ...PROFILE_TERMS[profile],
        id: createId(),
        code: `CL${sequence}`,
        name,
        tradeName,
        taxId: createTaxId(profile, sequence),
        address: `${street}\n${postalCode} Madrid`,
        phone: `910 000 ${sequence}`,
        email: `cliente${sequence}@trajin.test`,
        lat,
        lng,
        priceListId: profile === 'shop' || profile === 'surchargeShop' ? shopList.id : hospitalityList.id,
        profile,
      };
    }),
  }));
}
