import type { MainRole, RecordRole } from './tableLayout';

/*
 * The vocabulary of table headers. Case and accents do not matter. A header is read word by word,
 * and a compound such as `Punktnummer` or `xcoord` is split, so no list needs combinations.
 */

/** The words that give a column its meaning, in tiers. A lower tier is more specific. */
export const HEAD_WORDS: Record<MainRole | 'x' | 'y', string[]> = {
  latitude: [
    `latitude lat latitud latitudine breite breitengrad breedtegraad szerokość широта enlem 纬度 緯度
    北纬 南纬 위도 lintang φ`,
  ],
  longitude: [
    `longitude lon long lng longitud longitudine longtitude lang länge laenge längengrad lengtegraad
    długość долгота boylam 经度 經度 経度 东经 西经 경도 bujur λ`,
  ],
  easting: [
    `easting eastings east e est este leste ost oest oost ostwert rechtswert rechts rw itä wschód
    východ kelet восток doğu sağa 东 東 横坐标`,
  ],
  northing: [
    `northing northings north n nord norte noord norr nordwert hochwert hoch hw pohjoinen północ
    sever észak север kuzey yukarı 北 纵坐标`,
  ],
  x: ['x х'],
  y: ['y у'],
  height: [
    `elevation elevations elev elv ele el rl z altitude alt alti kote cote cota quota kot rakım
    altitud altitudine elevación elevação rzędna отметка 高程 标高 標高 海拔 표고 elevasi`,
    `level levels lvl height heights hgt ht h höhe hoehe altura altezza hauteur niveau nivel hoogte
    höjd høyde højde korkeus wysokość výška magasság высота н yükseklik 高度 高`,
  ],
  code: [
    'code codes código codice cod kode kod kodu koodi код 编码 代码 コード',
    `description desc descr descrip descriptio descriptor d beschreibung descripción descrição
    descrizione omschrijving beskrivelse beskrivning opis popis описание açıklama 描述`,
    'feature',
    'type typ tipo art тип 类型',
    `remarks remark bemerkung comment comments commentaire comentario note notes observaciones
    observação observações примечание 备注`,
    'layer',
  ],
  name: [
    `name nom nombre nome naam navn namn nimi nazwa název név имя название наименование point points
    pt pts pnt p punkt pkt pnr punto pto ponto punt piste bod bodu punktu pont psz точка точки
    пункт пункта matricule nokta ad adı beacon vértice 点名 点号 点 點 名称 测点 titik`,
    `number no nr num número nummer numer číslo szám номер station stn label title id ident
    identifier mark marker monument benchmark peg pillar corner vertex gcp estación estação estaca
    marco hole borehole bhid well borne sommet bezeichnung 编号 番号 号`,
    'fid oid objectid gid serial sn sno srno slno index row item lfdnr sırano 序号',
  ],
};

/** Replaces the signs `#`, `№` and `N°`. */
export const NUMBER_WORD = ' no ';

/** Whole headers, without their spaces, of the columns that say how a position was recorded. */
export const RECORD_HEADERS: Record<RecordRole, string> = {
  system: 'zone utmzone epsg crs system csname',
  unit: 'unit units',
  time: 'timestamp time averagingstart datetime',
  source: 'source',
  heightReference: 'rawheightreference heightreference',
  rawHeight: 'rawheight',
  poleHeight: 'poleheight',
  horizontalAccuracy: 'horizontalaccuracy lateralrms hrms accuracy',
  verticalAccuracy: 'verticalaccuracy elevationrms vrms',
  sampleCount: 'fixcount samples',
  spread: 'fixspread',
  externalReceiver: 'externalreceiver',
  antennaOffset: 'antennaoffset',
  fixType: 'fixtype',
  satelliteCount: 'satellitecount',
  pdop: 'pdop',
  correctionAge: 'correctionage',
};

/** Words that leave the meaning as it is: fillers, notations, and names of grids and datums. */
export const QUALIFIERS = `grid local global map projected geographic geodetic ground surface spot
  collar natural existing reduced final adjusted measured surveyed survey raw full field position pos
  location value coord coords coordinate coordinates koordinate koordinat koordinatı coordonnée
  coordonnées coordenada coordenadas координата 坐标 座標 wert gelände terreno terrain de du del do da
  of in the above über ü decimal dec deg degree degrees grados graus dd ddd dms mmss zone datum
  gps gnss utm wgs nad etrs itrf gda mga nztm osgb os bng itm gk lv rd lambert sirgas sweref spcs sp
  state plane navd ngvd cgvd ahd aod od odn nap nhn nn ngf ign taw nzvd geoid south sud sur sul west
  oeste ouest ovest`;

export const ELLIPSOID_WORD = /^(ell?ips|эллипс|(ell|hae|hell|大地高|椭球高)$)/;
export const SEA_LEVEL_WORD =
  /^(orth?om|ортом|(orth?o|a?msl|m?asl|m?snm|sea|see|meeres|egm|正常高|正高)$)/;

/** Words that make a column an error, a difference or another object's value. */
export const EXCLUDING_WORDS = `rms rmse sd std stdev sdev dev sigma sig accuracy acc error err precision prec
  uncertainty residual res variance var cov delta δ diff difference offset shift correction velocity
  vel base origin false antenna ant antennen antena antenne instrument instrumenten inst target ziel
  rod pole prism prisma reflector reflektor undulation separation agl angle mask scale pixel px
  image 误差 天线 仪器 杆`;

/** In a table with one of these, a plain "Height" is probably that of the object. */
export const OBJECT_SIZE_WORD =
  /\b(species|e?specie|baumart|essence|dbh|dap|girth|canopy|crown|diameter|width|storeys)\b/;

export const HEMISPHERE_WORDS = {
  latitude: { positive: /^(n|north|nord|norte|с)$/, negative: /^(s|south|sud|sur|sul|ю|南纬)$/ },
  longitude: {
    positive: /^(e|east|est|l?este|ost|в)$/,
    negative: /^(w|o|west|oeste|ouest|ovest|з|西经)$/,
  },
};
