/** Articles, pronouns, prepositions, conjunctions and auxiliary verbs. */
export const FUNCTION_WORDS = `
  a about above according across after again against ago all almost along already also although
  always am among an and another any anybody anyone anything are around as at away back be because
  been before behind being below between both but by can cannot could did do does doing done down
  during each either else enough even ever every everyone everything except few for from further
  had has have having he hello her here hers herself hey hi him himself his how however i if in
  inside instead into is it its itself just least less like many maybe me might mine more most
  much must my myself near neither never next no nobody none nor not nothing now of off often ok
  okay on once one only onto or other our ours out outside over own per please rather really
  regarding same shall she should since so some somebody someone something sometimes soon still
  such than thank thanks that the their theirs them then there therefore these they this those
  though through throughout to today together tomorrow too toward twice two under unless until up
  upon us versus very via vs was we were what whatever when where whether which while who whom
  whose why with within without would yes yesterday yet you your yours yourself
`;

/** Words of letters and forms. Regular inflections are derived and need no entry. */
export const GENERAL_WORDS = `
  able absence accept access accident accordance accurate acknowledge action active activity
  actual add additional address adequate adjust admin administrator adult advance adverse advice
  advise affect afford age agency agent agree ahead allow alone alternative amend amount annual
  answer anxious appear applicant apply appropriate approval approve apr aprn area arrange arrive
  ask assist assistance assistant associate attach attempt attend attention attn attorney aug aunt
  authority authorize auto automatic available average avoid aware baby bad balance bank base
  basic basis became become began begin behalf believe better big birth birthday board body book
  booklet born bottom bought box boy boyfriend break breakdown brief bring broke broken brother
  brought building business buy calendar call came cancel car card careful caregiver carry cause
  cc certain certificate certify change chart cheap cheaper cheapest check children choice choose
  city class clear client close code collect college column com combine come comment common
  company compare complaint complete complex complexity concern confidential confirm confused
  consent consider consumer contact contain continue contract convenience convert copy corp
  corporate corporation correct correspondence cost count country county course cousin cover
  create credit criteria crna cuenta currency current currently customer cut dad daily data date
  daughter days dds deadline deal dear debit debt dec december decide decision decline deem define
  delay deliver demand demonstrate department depend dept desc describe description desk detach
  detail determine difference different difficult direct director directory disagree discuss
  dispute distance district division dmd document dollar download dpm dpt dr due duplicate early
  easy effective elect electronic elsewhere email emergent employee employer enclose enclosure end
  english ensure enter entire entitle envelope error esq essential est establish estate estimada
  estimado estimate etc evening evidence exact example exceed excess exclude exhaust exist expect
  expedite expense expensive expire explain express ext extend external extra fact fail fair
  family far fast father fax feb february fecha federal fee feel fell felt female fiance fiancee
  figure file fill final finance financial find finding fine finish first five fix floor fnp fold
  follow foreign form former forward found four free freight friday friend front full fund future
  gave gender general get getting girl girlfriend give given global glossary go goes going gone
  got gov government grandchild granddaughter grandfather grandma grandmother grandpa grandparent
  grandson great group guardian guide guideline half handbook handle happen happy hard hear heard
  heavy held help high higher highlight history hit hold holder home hour household https human
  hurt husband id identification identifier identify ii iii image immediate important improve
  inadequate inappropriate inc incident include income incomplete inconsistent incorrect increase
  incur independent indicate individual info inform initial initiate inquiry instruction
  insufficient interest internal international invalid invoice involve issue item itemize iv
  january job join jr jul july jun keep kept key kid kind knew know knowledge known lack language
  large last late later lawyer lcsw learn leave left legal let letter level library license life
  lifetime limit line list live llc lmft local locality location log logistics longer look lose
  loss lost lot low lower lpc madam made mail main major make male manage manager manual
  manufacturing market married match material matter maximum md mean meet member memo message met
  method middle miembro mile mileage minimum minor minute misc miss mistake mobile moderate mom
  monday money month monthly morning mother move mrs ms multiple mx nacimiento name narne national
  necessary necessity need negotiate nephew new newborn niece night non normal note notice notify
  nov november np number numero obtain occur oct october offer office officer official old older
  oldest online open option optional order org original otherwise outstanding overall overdue
  overview owe owed owes owing pa paciente packet paid paper paperless parent part partial
  participant partner party past pay payable payee peer penalty pending people percent percentage
  perform period person personal pharmd phd phone pick place point poor portal portion possible
  potential prefer pregnant prepare present pretty prevent previous pricing primary print prior
  privacy private problem process product professional program prompt proof proper protect provide
  psyd public publish purchase purpose put qty qualify quality quantity quarter question quick
  quote range rate rationale re reach read ready real reason receipt receive recent recipient
  reclamo recommend record reduce ref refer reference reflect refund refuse regards region
  regional regular reject relate relationship relevant relief remain remark remember remind
  reminder remit remove render repeat replace reply report represent representative request
  require research residence resident resolve resource respectfully respond response responsible
  rest resubmit result retail retain retire return reverse review reviewer right rn room routine
  rule run said sample satisfy saturday save savings saw say scared schedule school second
  secondary section secure security see seek seem seen select self send senior sent sep separate
  sept september series serious set setting several severe severity sex share sheet shop show
  shown sibling side sign signature simple sincerely single sir sister site six size social
  software sorry source speak special specific specify spend spent spoke sponsor spouse sr stage
  standard start state statement status stay step stepdaughter stepson stmt stop struggle stub
  student subject submit subtotal suffer suggest suite summary sunday supervisor supply support
  sure surprise switch system table take taken talk tax team teen teenager tel telephone tell term
  test text think third thought three thursday time timely title toddler told toll took tool top
  total track training transfer travel trial tried trip truly try tty tuesday turn twin type
  unable uncle understand unit united university unknown unlimited unpaid unsure update uphold
  upper upset use used using usual valid value verify version view virtual visit void wait waive
  walk want warning watch way web website wednesday week weekly welcome went whole wife wish woman
  wonder word work worker worried worry worse write written wrong wrote www year yearly younger
  youngest ytd zip
`;

/** Billing terms, and the names of large insurers and pharmacies. */
export const INSURANCE_WORDS = `
  aca account acct adj adjs adjustment advantage advocate aetna affordable allowance ambetter
  amerihealth amt amts anthem appeal assurance auth bal bcbs beneficiary benefit billed billing
  bluecare bluecross blueshield bronze calpers carefirst caremark caresource carrier carryover
  catastrophic cdt centene charge charity chg chgs cigna claim claimant cms co cob cobra coins
  coinsurance collection commercial contractual copay copayment copmt costco coupon coverage cpt
  cvs ded deduct deductible denial denied deny dependent determination disch discount dob dos drg
  eligibility eligible emblem encounter enroll enrollee eob epo erisa evicore exchange exclusion
  experimental fees flexible formulary fsa goodrx grievance guarantor hcpcs hdhp healthcare
  healthnet highmark hipaa hmo horizon hra hsa humana icd icn ineligible ins insurance insured
  insurer investigational itemized kaiser liab liability marketplace mbi medicaid medicare medigap
  mid modifier mrn mutual mychart ndc network noncovered nonparticipating npi oop optum overcharge
  parity participating payer payment payor pcp permanente plan platinum plus pmt pmts pocket
  policy policyholder pos ppo preauthorization precertification premera premium prov provider pt
  pymt rec regence reimburse remittance resp responsibility rev revenue rx rxbin rxgrp rxpcn sbc
  service shield ssn subscriber subsidy supplement supplemental svc tier tricare uhc umr uninsured
  unitedhealthcare walgreens walmart wellcare wellmark
`;

/** Anatomy, conditions, services and drugs that no technical suffix identifies. */
export const MEDICAL_WORDS = `
  abd abdomen abdominal abilify ablation abnormal abortion abscess abuse acetaminophen acetate
  achilles acid acl acne actemra acupuncture acute adbry adderall addiction adhd admelog admission
  admit adolescent advair advil aerosol aerosphere ag aid aimovig air airsupra airway ajovy
  albuterol alcohol alfa allegra allergy allopurinol alzheimer amalgam ambien ambulance ambulatory
  analysis anemia anes anesthesia aneurysm angina ankle anorexia anoro anterior anti antibiotic
  antibody antigen anxiety apnea appendix appointment aristada arm arnuity arterial artery asmanex
  aspart asperger aspirin assay assessment asthma ativan atrial attack audiology aureus austedo autism
  autoimmune autoinjector auvelity azstarys bacterial bariatric barrier basaglar bed behavior
  behavioral belsomra benign benlysta besylate biktarvy bilat bilateral biologic biopsy bipolar
  bitewing bladder bleed blood bmi bone botox bowel brace brain brand breast breath breo breztri
  brilinta briumvi bromide buildup bulimia bupropion burn buspirone bypass cabg caesarean calcium
  canal cancer cap caplyta capsule cardiac cardio care carpal cast cataract catheter cbc cbt
  celebrex cell center cervical cervix cesarean checkup chem chemistry chemo chest chewable
  childbirth chiropractic chiropractor chloride cholesterol chronic cimzia citrate cleaning clinic
  clinical clinician cmp cognitive cold coli collar colon combivent community comp composite compound
  comprehensive concerta concussion condition congestive consult contin continuous contrast
  contrave control copaxone copd core coronary cosentyx cough counsel counselor covid cpap cream
  creon crestor crisis critical crohn crown crutch ct cuff culture cushing cymbalta cyst dash
  daytrana decanoate degenerative degludec delivery dementia dental dentist dentistry denture
  depakote depot depressed descovy detox device dexa dexcom diabetes diabetic diag diagnose
  diagnostic diet dietitian differential difficile dihydrate disability disc discharge disease diskus
  disodium disorder dme doctor doppler dosage dose dovato draw dressing drop drug dulera dupixent
  duplex dupuytren durable dysfunction ear eating ecg echo eeg effexor ekg elbow elective eliquis
  ellipta emdr emergency emg emgality emulsion enbrel endocrine enema entresto entyvio epidural
  epilepsy epipen equipment er estab estradiol eval exam exercise extraction eye eylea facet
  facial facility failure farxiga fasenra fatigue feeding femur fertility fetal fever fiasp finger
  flexpen flextouch flonase flu fluid fluoride foam focalin foley foot forteo fracture freestyle
  fumarate furoate fusion gabapentin gallbladder gastric gauze gel generic genetic genvoya
  glargine glasses glaucoma glucose graft ground gvoke gyn hair hashimoto hcl headache healing
  health hearing heart hemoglobin hep hepatic hernia herniated hfa hip hiv hodgkin hormone hospice
  hospital hpv humalog humira hyclate hydrobromide hydrochloride hypertension ibuprofen icu
  illness imaging imitrex immun immune implant incision infant infection infertility inflammatory
  inflectra influenza ingrezza inhalation inhaler inhub inj inject injector injury inpatient
  insomnia insulin intake intensive interp interpretation intramuscular intraoral intravenous
  invega iron iud ivf januvia jardiance joint jornay ketorolac keytruda kidney kit klonopin knee
  kwikpen kyleena lab labor laboratory laceration lactate lamictal lantus laser lasik lasix latuda
  leg lens leqvio lesion levothyroxine lexapro libre ligament linzess lipid lipitor liquid lispro
  lithium liver lumbar lung lupron lupus lvl lybalvi lyme lymph lyrica lyumjev magnesium magnetic
  maintena maleate malignant mammo mammogram manipulation mass massage maternity mcg med medical
  medicine medtronic mellitus memorial meniere meniscus mental mesylate metabolic methotrexate mg
  migraine mirena ml mohs moisture molar mole monitor monohydrate montelukast mood morphine
  mounjaro mouth mr mra mri muscle myrbetriq naproxen nasal natal nausea nebulizer neck needle
  neonatal nerve neuro nexium nexplanon nissen norco nose novolog nucala nuclear nurse nursing
  nurtec nuvaring ob obesity observation obstetric occupational ocd ocrevus odt ointment omnipod
  ophthalmic opioid opzelura oral orencia orilissa ortho orthopedic orthotic otezla outpatient
  ovarian oximetry oxycodone oxygen ozempic pacemaker pain palmitate pancreas panel panic pap
  parkinson patch patient paxlovid pediatric pediatrician pegol pelvic pelvis percocet periodic
  pet pharmacist pharmacy phosphate physical physician pill plavix pneumonia polyp porcelain
  posterior postpartum potassium practice practitioner praluent prednisone prefilled pregnancy
  premarin prenatal prescribe prescriber pressair pressure preventive prilosec proc procedure
  prolia prophylaxis propionate prostate prosthetic protein prozac psych psychiatric psychiatrist
  psychiatry ptsd pulmonary pulse pump push pylori qelbree quant qulipta quviviq qvar radiology rash
  raynaud reconstructive recovery redihaler referral refill reflux rehab release remicade removal
  renal repair repatha residential resin resonance respiclick respimat respiratory restasis retina
  revision rexulti rheumatoid rib ringers rinvoq ritalin root rotator roux rybelsus saline saxenda
  scan schizophrenia sciatica screen sealant seizure semglee semi sensor sensoready sepsis
  seroquel sertraline serum shingles shingrix shot shoulder sick simponi singulair sinus sjogren
  skilled skin skyrizi sleep sleeve sling smear sodium soln solostar specialist specialty specimen
  speech spinal spine spiriva splint sprain spravato spray sprinkle stelara stent sterile steroid
  stitches stomach strain strep stress strip stroke study subcutaneous sublocade suboxone
  substance succinate sugar suicidal sulfate sureclick surg surgeon surgery surgical suspension
  sustenna suture swab symbicort symptom syndrome synthroid syringe tab tablet taltz tamiflu
  tandem tartrate tdap tear tecfidera teeth telehealth telemedicine tendon tepezza testosterone
  tezspire ther therapeutic therapist therapy thoracic throat thyroid tissue tms toe tonsil tooth
  topical toradol torn toujeo tourette tracing tramadol transdermal transplant transport trauma
  tray trazodone treat treatment trelegy tremfya tresiba trikafta trintellix trinza trokendi
  tromethamine troponin trulicity truvada tsh tube tumor tunnel tylenol tysabri ubrelvy ulcer
  ultrasound unspecified urgent urinary urine uterine uterus vabysmo vacc vaccine vaginal valium
  valve varnish vascular vein venipuncture venous ventolin viagra vial victoza viibryd viral virus
  vision visual vit vitamin vivitrol vraylar vyepti vyvanse warfarin wegovy weight wellbutrin
  wellness wheelchair whipple wisdom wound wrist xanax xarelto xifaxan xiidra xl xolair xr xray
  zepbound zofran zoloft zoryve zyrtec
`;
