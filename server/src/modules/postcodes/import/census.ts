import { placeKey, streetKey } from '../names';
import { reasons, toCep, toMunicipality, toName, toPosition } from './cells';
import type { Layout } from './layout';
import type { Staging } from './staging';

const ADDRESSES_HELD = 20_000;

const titleCase = (name: string) =>
  name
    .toLowerCase()
    .replace(/(?<=^|[ '-])\p{L}/gu, (letter) => letter.toUpperCase())
    .replace(/(?<= )(D[aeo]s?|E)(?= )/g, (particle) => particle.toLowerCase())
    .replace(/(?<=^| )x{0,3}(ix|iv|v?i{0,3})(?= |$)/gi, (numeral) => numeral.toUpperCase());

/**
 * IBGE's CNEFE, a row for each address. Positions are packed by street as they stream past, and
 * PostgreSQL takes each CEP's exact median, so memory is flat in whatever order the rows come.
 */
export function census(staging: Staging) {
  const groups = new Map<
    string,
    {
      cep: number;
      municipality: number;
      street: string;
      district: string;
      lats: number[];
      lngs: number[];
    }
  >();
  let held = 0;

  function stageGroups() {
    for (const { cep, municipality, lats, lngs, ...names } of groups.values()) {
      const street = /SEM (DENOMINACAO|NOME)/i.test(names.street)
        ? ''
        : titleCase(toName(names.street));
      const district = titleCase(toName(names.district));
      staging.add('census', [
        cep,
        municipality,
        street,
        streetKey(street),
        district,
        placeKey(district),
        `{${lats.join()}}`,
        `{${lngs.join()}}`,
      ]);
    }
    groups.clear();
    held = 0;
  }

  const layout: Layout = {
    name: 'CNEFE addresses',
    // DSC_ESTABELECIMENTO can hold personal names, and must never be listed here.
    columns: [
      'cep',
      'cod_municipio',
      'latitude',
      'longitude',
      'dsc_localidade',
      'nom_tipo_seglogr',
      'nom_titulo_seglogr',
      'nom_seglogr',
    ],
    take([cepCell, municipalityCell, lat, lng, district = '', ...streetParts]) {
      const [cep, municipality] = [toCep(cepCell), toMunicipality(municipalityCell)];
      const position = toPosition(lat, lng);
      if (!cep) return reasons.cep;
      if (!municipality) return reasons.municipality;
      if (typeof position === 'string') return position;

      const street = streetParts[2]?.trim() ? streetParts.join(' ') : '';
      const key = `${cep}\n${municipality}\n${street}\n${district}`;
      const group = groups.get(key) ?? { cep, municipality, street, district, lats: [], lngs: [] };
      groups.set(key, group);
      group.lats.push(position.lat);
      group.lngs.push(position.lng);
      if (++held === ADDRESSES_HELD) stageGroups();
    },
  };

  return { layout, finish: stageGroups };
}
