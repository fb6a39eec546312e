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
  able accept access accident accurate action active activity actual add additional address adjust
  admin administrator adult advance adverse advice advise affect afford age agency agent agree
  ahead allow alone alternative amend amount annual answer anxious appear apply appropriate
  approval approve apr aprn area arrive ask assist assistance assistant associate attach attempt
  attend attention attn attorney aug aunt authorize auto automatic available average avoid aware
  baby bad balance bank base basic basis became become began begin behalf believe better big birth
  birthday body book born bottom bought box boy boyfriend break breakdown brief bring broke broken
  brother brought building business buy calendar call came cancel car card caregiver carry cause cc
  certain certificate change chart cheap cheaper cheapest check children choice choose city class
  clear client close code collect college come comment common company compare complaint complete
  complex concern confidential confirm confused consider contact contain continue contract copy
  corporate corporation correct cost count country county cousin cover create credit crna cuenta
  current currently customer cut dad daily data date daughter days dds deadline deal dear debit
  debt dec december decide decision decline delay deliver demand department depend describe
  description desk detach detail determine different difficult direct director disagree discuss
  dispute district division dmd document dollar dpm dpt dr due duplicate early easy effective
  electronic email emergent employee employer enclose enclosure end english enter entire error esq
  essential est establish estate estimada estimado estimate evening evidence exact example exceed
  excess exclude exist expect expedite expense expensive expire explain express extend external
  extra fact fail fair family far fast father fax feb february fecha federal fee feel fell felt
  female fiance fiancee figure file fill final finance financial find fine first five fix floor fnp
  follow form former forward found four free friday friend front full fund future gave gender
  general get getting girl girlfriend give given global go goes going gone got government
  grandchild granddaughter grandfather grandma grandmother grandpa grandparent grandson great group
  guardian guide guideline half happen happy hard hear heard heavy held help high higher history
  hit hold holder home hour household human hurt husband id identification ii iii immediate
  important improve inc include income incomplete incorrect increase independent indicate
  individual info inform initial inquiry instruction interest internal invalid invoice issue item
  itemize iv january job join jr jul july jun keep kept key kid kind knew know known language large
  last late later lawyer lcsw learn leave left legal let letter level life lifetime limit line list
  live llc lmft local log longer look lose loss lost lot low lower lpc madam made mail main major
  make male manage manager manual married match matter maximum md mean meet member memo message met
  method middle miembro minimum minor minute miss mistake mobile moderate mom monday money month
  monthly morning mother move mrs ms multiple mx nacimiento name narne national necessary need
  nephew new newborn niece night non normal note notice notify nov november np number numero obtain
  occur oct october offer office officer official old older oldest online open option optional
  order original outstanding overall overdue owe owed owes owing pa paciente paid paper paperless
  parent part partial partner party past pay payable payee pending people percent perform period
  person personal pharmd phd phone pick place point poor portal portion possible potential prefer
  pregnant prepare present pretty prevent previous primary print prior privacy private problem
  process product professional program prompt proof provide psyd public purpose put qty qualify
  quality quantity quarter question quick quote range rate re reach read ready real reason receipt
  receive recent reclamo recommend record reduce ref refer reference refund refuse regards regional
  regular reject relate relationship remain remark remember remind reminder remit remove repeat
  replace reply report represent representative request require resident resolve resource
  respectfully respond response responsible rest result retire return reverse review reviewer right
  rn room routine rule run said sample saturday save savings saw say scared schedule school second
  secondary section secure security see seek seem seen select self send senior sent sep separate
  sept september serious set setting several severe sex share sheet shop show sibling side sign
  signature simple sincerely single sir sister site six size social sorry source speak special
  specific spend spent spoke spouse sr standard start state statement status stay step stepdaughter
  stepson stop struggle stub student subject submit subtotal suffer suggest suite summary sunday
  supervisor supply support sure surprise switch system table take taken talk tax team teen
  teenager telephone tell term test text think third thought three thursday time timely title
  toddler told toll took top total track transfer travel tried trip truly try tuesday turn twin
  type unable uncle understand unit united university unknown unpaid unsure update upper upset use
  used usual valid value verify version view visit void wait walk want warning watch way web
  website wednesday week weekly welcome went whole wife wish woman wonder word work worker worried
  worry worse write written wrong wrote www year yearly younger youngest zip
`;

/** Billing terms, and the names of large insurers and pharmacies. */
export const INSURANCE_WORDS = `
  aca account acct adj adjs adjustment advantage advocate aetna affordable allowance ambetter
  amerihealth amt amts anthem appeal assurance auth bcbs beneficiary benefit billed billing
  bluecare bluecross bronze calpers carefirst caremark caresource carrier carryover catastrophic
  centene charge charity chg chgs cigna claim claimant cms co cob cobra coins coinsurance
  collection commercial contractual copay copayment copmt costco coupon coverage cpt cvs ded deduct
  deductible denial denied deny dependent determination discount dob dos drg eligibility eligible
  emblem encounter enroll enrollee eob epo erisa evicore exchange exclusion experimental flexible
  formulary fsa goodrx grievance guarantor hcpcs hdhp healthcare healthnet highmark hipaa hmo
  horizon hra hsa humana icd icn ineligible ins insurance insured insurer investigational itemized
  kaiser liab liability marketplace mbi medicaid medicare medigap mid modifier mrn mutual ndc
  network noncovered nonparticipating npi oop optum overcharge parity participating payer payment
  payor permanente plan platinum plus pmt pmts pocket policy policyholder pos ppo preauthorization
  precertification premera premium prov provider pt pymt regence reimburse remittance resp
  responsibility rev revenue rx rxbin rxgrp rxpcn service shield ssn subscriber subsidy supplement
  supplemental svc tier tricare uhc unitedhealthcare walgreens walmart wellcare wellmark
`;

/** Anatomy, conditions, services and drugs that no technical suffix identifies. */
export const MEDICAL_WORDS = `
  abd abdomen abdominal abilify ablation abnormal abortion abscess abuse acetaminophen acetate
  achilles acid acl acne acupuncture acute adderall addiction adhd admission admit adolescent
  advair advil ag aid air airway albuterol alcohol allegra allergy allopurinol alzheimer ambien
  ambulance ambulatory analysis anemia anes anesthesia aneurysm angina ankle anorexia antibiotic
  antibody antigen anxiety apnea appendix appointment arm arterial artery asperger aspirin assay
  assessment asthma ativan atrial attack audiology autism autoimmune bacterial bariatric barrier
  bed behavior behavioral benign biktarvy bilat bilateral biologic biopsy bipolar bladder bleed
  blood bmi bone botox bowel brace brain brand breast breath breo bulimia bupropion burn buspirone
  bypass cabg caesarean calcium cancer cap capsule cardiac cardio care carpal cast cataract
  catheter cbc cbt celebrex cell center cervical cervix cesarean checkup chem chemistry chemo
  chest chewable childbirth chiropractic chiropractor chloride cholesterol chronic citrate
  cleaning clinic clinical clinician cmp cognitive cold colon community comp compound
  comprehensive concerta concussion condition congestive consult contin continuous contrast
  control copd coronary cosentyx cough counsel counselor covid cpap cream crestor crisis critical
  crohn crown crutch ct cuff culture cushing cymbalta cyst degenerative delivery dementia dental
  dentist depakote depressed detox device dexa dexcom diabetes diabetic diag diagnose diagnostic
  diet dietitian differential disability disc discharge disease diskus disorder dme doctor doppler
  dosage dose draw dressing drop drug dupixent duplex dupuytren durable dysfunction ear eating ecg
  echo eeg effexor ekg elbow elective eliquis ellipta emdr emergency emg enbrel endocrine entresto
  epidural epilepsy epipen equipment er estab estradiol eval exam exercise eye facet facial
  facility failure farxiga fatigue feeding femur fertility fetal fever finger flexpen flonase flu
  fluid foley foot fracture freestyle fumarate fusion gabapentin gallbladder gastric gauze gel
  generic genetic glasses glaucoma glucose graft gyn hair hashimoto hcl headache healing health
  hearing heart hemoglobin hep hepatic hernia herniated hip hiv hodgkin hormone hospice hospital
  hpv humalog humira hydrochloride hypertension ibuprofen icu illness imaging immun immune implant
  incision infant infection infertility influenza inhaler inj inject injector injury inpatient
  insomnia insulin intake intensive interpretation intravenous iron iud ivf januvia jardiance
  joint keytruda kidney kit klonopin knee kwikpen lab labor laboratory laceration lamictal lantus
  laser lasik lasix latuda leg lens lesion levothyroxine lexapro libre ligament lipid lipitor
  liquid lithium liver lumbar lung lupus lvl lyme lymph lyrica magnesium malignant mammo mammogram
  manipulation mass massage maternity mcg med medical medicine memorial meniere meniscus mental
  metabolic methotrexate mg migraine mirena ml mohs moisture mole monitor montelukast mood
  morphine mounjaro mouth mr mra mri muscle naproxen nasal natal nausea nebulizer neck needle
  neonatal nerve neuro nexium nexplanon nissen norco nose novolog nuclear nurse nursing nurtec ob
  obesity observation obstetric occupational ocd ocrevus ointment opioid oral ortho orthopedic
  orthotic otezla outpatient ovarian oxycodone oxygen ozempic pacemaker pain pancreas panel panic
  pap parkinson patch patient paxlovid pediatric pediatrician pelvic pelvis percocet pet
  pharmacist pharmacy phosphate physical physician pill plavix pneumonia polyp postpartum
  potassium practice practitioner prednisone pregnancy prenatal prescribe prescriber pressure
  preventive prilosec proc procedure prolia prostate prosthetic protein prozac psych psychiatric
  psychiatrist psychiatry ptsd pulmonary pulse pump radiology rash raynaud reconstructive recovery
  referral refill reflux rehab release remicade removal renal repair repatha residential
  respiratory retina revision rheumatoid rib ringers rinvoq ritalin root rotator roux rybelsus
  saline scan schizophrenia sciatica screen seizure semi sensor sepsis seroquel sertraline serum
  shingles shingrix shot shoulder sick singulair sinus sjogren skilled skin skyrizi sleep sleeve
  smear sodium soln solostar specialist specialty specimen speech spinal spine spiriva splint
  sprain spravato spray stelara stent sterile steroid stitches stomach strain strep stress strip
  stroke study suboxone substance succinate sugar suicidal sulfate surg surgeon surgery surgical
  suture swab symbicort symptom syndrome synthroid syringe tab tablet tamiflu tartrate tdap tear
  teeth telehealth telemedicine tendon testosterone ther therapeutic therapist therapy thoracic
  throat thyroid tissue tms toe tonsil tooth topical toradol torn tourette tramadol transplant
  transport trauma tray trazodone treat treatment trelegy tresiba trulicity truvada tsh tube tumor
  tunnel tylenol ulcer ultrasound unspecified urgent urinary urine uterine uterus vacc vaccine
  vaginal valium valve vascular vein venipuncture venous ventolin viagra vial viral virus vision
  visual vit vitamin vraylar vyvanse warfarin wegovy weight wellbutrin wellness wheelchair whipple
  wisdom wound wrist xanax xarelto xl xr xray zepbound zofran zoloft zyrtec
`;
