/** Reads `word=short,short word…` into a map from every form to its word. */
const forms = (list: string) =>
  new Map(
    list.split(/\s+/).flatMap((entry) => {
      const [word = '', ...short] = entry.split(/[=,]/);
      return [word, ...short].map((form) => [form, word] as const);
    }),
  );

export const STREET_TYPES = forms(`rua=r avenida=av,avda,aven alameda=al praca=pca,pc,prc
  travessa=tv,trav,trv estrada=est,estr rodovia=rod largo=lg,lgo ladeira=ld,lad beco=bc viela
  viaduto=vd boulevard=blvd,bulevar passagem=psg servidao=serv quadra=q,qd praia`);

/** People leave these out: Avenida Brigadeiro Faria Lima is "Faria Lima". */
export const TITLES = forms(`doutor=dr doutora=dra professor=prof professora=profa
  engenheiro=eng,engo coronel=cel general=gal,gen marechal=mal brigadeiro=brig capitao=cap
  tenente=ten sargento=sgt major=maj almirante=alm,almte presidente=pres governador=gov
  senador=sen deputado=dep vereador=ver prefeito=pref ministro=min desembargador=des,desemb
  conselheiro=cons comendador=comend padre=pe monsenhor=mons cardeal=card`);

export const ABBREVIATIONS = forms(`sao=s santa=sta santo=sto nossa=nsa senhora=sra visconde=visc
  marques=marq jardim=jd,jard vila=vl parque=pq conjunto=cj,conj residencial=res`);

export const PARTICLES = new Set(['de', 'da', 'do', 'das', 'dos', 'd', 'e']);

/** Days of the month, since streets are named after dates: "Vinte e Cinco de Março". */
export const DAYS = new Map([
  ...`um dois tres quatro cinco seis sete oito nove dez onze doze treze quatorze quinze dezesseis
    dezessete dezoito dezenove vinte`
    .split(/\s+/)
    .map((word, index) => [word, index + 1] as const),
  ...Object.entries({ primeiro: 1, '1o': 1, catorze: 14, xv: 15, trinta: 30 }),
]);
