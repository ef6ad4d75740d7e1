/** The customers and parts of Northfield Heating. All names and numbers are invented. */
export const CUSTOMERS = {
  alder: {
    name: 'Alder Court Flats',
    address: '2 Alder Court, Leeds LS6 1AB',
    phone: '0113 496 0112',
  },
  harbour: {
    name: 'Harbour View Hotel',
    address: '14 Dock Street, Leeds LS10 1JF',
    phone: '0113 496 0140',
  },
  kirkstall: {
    name: 'Kirkstall Dental',
    address: '88 Abbey Road, Leeds LS5 3JG',
    phone: '0113 496 0177',
  },
  oakwood: { name: 'Oakwood School', address: 'Park Lane, Leeds LS8 2QR', phone: '0113 496 0203' },
  brewery: {
    name: 'Brewery Wharf',
    address: '5 Waterloo Street, Leeds LS10 1NE',
    phone: '0113 496 0251',
  },
  meanwood: {
    name: 'Meanwood Care Home',
    address: '31 Green Road, Leeds LS6 4JS',
    phone: '0113 496 0318',
  },
  roundhay: {
    name: 'Roundhay Leisure Centre',
    address: 'Lakeside Avenue, Leeds LS8 1DF',
    phone: '0113 496 0366',
  },
  bakery: {
    name: 'Calder Street Bakery',
    address: '7 Calder Street, Leeds LS11 5WD',
    phone: '0113 496 0429',
  },
};

export type CustomerKey = keyof typeof CUSTOMERS;

export const PARTS = {
  labour: { description: 'Labour, per hour', number: 'LAB-01', price: '58.00' },
  service: { description: 'Annual boiler service', number: 'SRV-10', price: '95.00' },
  pump: { description: 'Circulation pump 25-60', number: 'PMP-2560', price: '184.50' },
  valve: { description: 'Pressure relief valve, 3 bar', number: 'VLV-0315', price: '23.40' },
  vessel: { description: 'Expansion vessel, 24 litre', number: 'EXP-0024', price: '67.90' },
  exchanger: { description: 'Heat exchanger, 60 kW', number: 'HEX-0060', price: '940.00' },
  electrode: { description: 'Ignition electrode', number: 'IGN-0007', price: '31.25' },
  thermostat: { description: 'Wireless room thermostat', number: 'CTL-0120', price: '112.00' },
  inhibitor: { description: 'System inhibitor, 500 ml', number: 'CHM-0500', price: '14.75' },
};

export type PartKey = keyof typeof PARTS;

export function getCustomerEmail(key: string, emailDomain: string): string {
  return `facilities@${key}.${emailDomain}`;
}
