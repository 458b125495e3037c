/** The specification's acceptance checks for the four calculators, by accessible field name. */
export const CALCULATOR_CHECKS = [
  {
    name: 'acceptance check 2: traverse closed on start',
    calculator: 'Traverse',
    fields: { 'Start E': '1000', 'Start N': '1000' },
    firstCell: 'Leg 1 Bearing',
    rows: [
      ['90°00\'00"', '100'],
      ['180°', '100'],
      ['270°', '100'],
      ['0°', '100.02'],
    ],
    expectedTexts: ['0.020 m', '1:20001', '1:20001, within 1:5000'],
    expectedRowCount: 5,
    expectedLastRow: { adjusted_e_m: '1000.0000', adjusted_n_m: '1000.0000' },
  },
  {
    name: 'acceptance check 3: area',
    calculator: 'Area',
    firstCell: 'Point 1 E',
    rows: [
      [0, 0],
      [100, 0],
      [100, 50],
      [0, 50],
    ],
    expectedTexts: ['5000.000 m²', '0.500 ha', '300.000 m'],
    expectedRowCount: 4,
    expectedLastRow: { area_m2: '5000.0000', perimeter_m: '300.0000' },
  },
  {
    name: 'acceptance check 4: curve Δ+R',
    calculator: 'Curve',
    fields: { 'Deflection angle Δ': '30', 'Radius R': '200', 'PI chainage': '500' },
    expectedTexts: ['53.590 m', '104.720 m', '446.410 m', '551.130 m'],
    expectedRowCount: 1,
    expectedLastRow: { tangent_m: '53.5898', arc_m: '104.7198' },
  },
  {
    name: 'acceptance check 5: curve R+T',
    calculator: 'Curve',
    options: ['R+T'],
    fields: { 'Radius R': '200', 'Tangent length T': '53.590' },
    expectedTexts: ['30°00\'00"'],
    expectedRowCount: 1,
    expectedLastRow: { radius_m: '200.0000' },
  },
  {
    name: 'acceptance check 6: volume',
    calculator: 'Volume',
    firstCell: 'Section 1 Chainage',
    rows: [
      [0, 10, 0],
      [20, 20, 5],
      [40, 0, 5],
    ],
    expectedTexts: ['500.000 m³', '150.000 m³', '350.000 m³'],
    expectedRowCount: 2,
    expectedLastRow: { cut_m3: '200.0000', fill_m3: '100.0000' },
  },
];

export const [TRAVERSE_CHECK, , CURVE_CHECK, , VOLUME_CHECK] = CALCULATOR_CHECKS;
