/** A phone on a round table between two people, seen from above. */
export const TABLE_ILLUSTRATION = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 350 400">
  <circle cx="175" cy="200" r="172" fill="#6A3DE8" fill-opacity=".08"/>
  <circle cx="175" cy="205" r="134" fill="#2C2C47" fill-opacity=".08"/>
  <circle cx="175" cy="200" r="134" fill="#FFFFFF"/>
  <g transform="translate(86 172) rotate(-130)">
    <circle r="23" fill="#EBE5FC"/><rect x="8" y="-5" width="13" height="10" rx="4" fill="#B098F3"/>
    <circle r="15" fill="#B098F3"/><circle r="11.5" fill="#FFFFFF"/><circle r="9.5" fill="#66BB6A"/>
  </g>
  <g transform="translate(264 228) rotate(50)">
    <circle r="23" fill="#E2ECF7"/><rect x="8" y="-5" width="13" height="10" rx="4" fill="#75ABE9"/>
    <circle r="15" fill="#75ABE9"/><circle r="11.5" fill="#FFFFFF"/><circle r="9.5" fill="#995B00"/>
  </g>
  <rect x="137" y="129" width="76" height="148" rx="15" fill="#2C2C47" fill-opacity=".1"/>
  <rect x="137" y="126" width="76" height="148" rx="15" fill="#2C2C47"/>
  <path d="M141 200v-59a11 11 0 0 1 11-11h46a11 11 0 0 1 11 11v59z" fill="#EBE5FC"/>
  <path d="M141 200v59a11 11 0 0 0 11 11h46a11 11 0 0 0 11-11v-59z" fill="#E2ECF7"/>
  <path d="M141 200h68" stroke="#FFFFFF" stroke-width="3"/>
  <g fill="none" stroke-linecap="round" stroke-width="5">
    <path d="M199 187h-30M199 176h-46" stroke="#6A3DE8"/>
    <path d="M151 213h30M151 224h46" stroke="#1F69C1"/>
  </g>
  <circle cx="175" cy="150" r="12" fill="#6A3DE8"/><circle cx="175" cy="250" r="12" fill="#1F69C1"/>
  <path d="M170 148v4M175 145v10M180 148v4M170 248v4M175 245v10M180 248v4" stroke="#FFFFFF" stroke-width="2.5" stroke-linecap="round"/>
  <g transform="rotate(180 175 200)" stroke-linecap="round" stroke-linejoin="round">
    <path d="M104 316l15-30M246 316l-15-30" stroke="#F3C3A0" stroke-width="16"/>
    <ellipse cx="121" cy="282" rx="10.5" ry="13" fill="#F3C3A0" transform="rotate(26 121 282)"/>
    <ellipse cx="229" cy="282" rx="10.5" ry="13" fill="#F3C3A0" transform="rotate(-26 229 282)"/>
    <path d="M128 283l7-2M222 283l-7-2" stroke="#F3C3A0" stroke-width="7"/>
    <path d="M126 358l-23-32 5-14M224 358l23-32-5-14" fill="none" stroke="#6A3DE8" stroke-width="25"/>
    <path d="M116 346q59-22 118 0l0 19q-12 19-59 19t-59-19z" fill="#6A3DE8"/>
    <ellipse cx="175" cy="323" rx="5" ry="6" fill="#F3C3A0"/>
    <circle cx="175" cy="348" r="26" fill="#F3C3A0"/>
    <path d="M175 338q-6-9-17-10a28.5 28.5 0 1 0 34 0q-11 1-17 10z" fill="#39324F"/>
    <path d="M175 339v15" stroke="#7C7596" stroke-width="2"/>
    <circle cx="175" cy="374" r="13" fill="#FFA726"/><circle cx="175" cy="378" r="13" fill="#4A4266"/>
  </g>
  <g stroke-linecap="round" stroke-linejoin="round">
    <path d="M102 318l13-27M246 318l-30-38" stroke="#C98B62" stroke-width="17"/>
    <ellipse cx="117" cy="287" rx="11" ry="13.5" fill="#C98B62" transform="rotate(26 117 287)"/>
    <path d="M124 288l7-2" stroke="#C98B62" stroke-width="7"/>
    <ellipse cx="212" cy="276" rx="11" ry="13" fill="#C98B62" transform="rotate(-40 212 276)"/>
    <path d="M206 273l-16-15" stroke="#C98B62" stroke-width="7"/>
    <path d="M124 360l-23-32 5-14M226 360l24-32-9-14" fill="none" stroke="#1F69C1" stroke-width="26"/>
    <path d="M114 348q61-22 122 0v19q-12 20-61 20t-61-20z" fill="#1F69C1"/>
    <ellipse cx="175" cy="324" rx="5.5" ry="6" fill="#C98B62"/>
    <circle cx="148.5" cy="348" r="5" fill="#C98B62"/><circle cx="201.5" cy="348" r="5" fill="#C98B62"/>
    <circle cx="175" cy="350" r="27" fill="#C98B62"/>
    <path d="M148 353q-2-14 8-19 3-6 11-4 7-5 14-1 9-1 12 5 11 5 9 19a27 28 0 0 1-54 0z" fill="#54341F"/>
  </g>
  <path d="M280 40h38a20 20 0 0 1 20 20v4a20 20 0 0 1-20 20h-30a20 20 0 0 1-20-20V44q0-4 4-4z" fill="#6A3DE8" transform="translate(4 -12)"/>
  <path d="M292 47v6M302 41v18M312 44v12M322 47v6" stroke="#FFFFFF" stroke-width="4.5" stroke-linecap="round"/>
  <g transform="rotate(180 175 200)">
    <path d="M280 40h38a20 20 0 0 1 20 20v4a20 20 0 0 1-20 20h-30a20 20 0 0 1-20-20V44q0-4 4-4z" fill="#1F69C1" transform="translate(4 -12)"/>
    <path d="M292 47v6M302 41v18M312 44v12M322 47v6" stroke="#FFFFFF" stroke-width="4.5" stroke-linecap="round"/>
  </g>
</svg>
`;
