"""Sectors and ETF asset classes, and the vendors' names that map onto them."""

import re
from enum import StrEnum


class SectorId(StrEnum):
    TECHNOLOGY = "technology"
    FINANCIALS = "financials"
    HEALTH_CARE = "health-care"
    CONSUMER_CYCLICAL = "consumer-cyclical"
    COMMUNICATION = "communication"
    INDUSTRIALS = "industrials"
    CONSUMER_STAPLES = "consumer-staples"
    ENERGY = "energy"
    UTILITIES = "utilities"
    REAL_ESTATE = "real-estate"
    MATERIALS = "materials"
    OTHER = "other"
    EQUITY = "equity"
    FIXED_INCOME = "fixed-income"
    COMMODITY = "commodity"
    CURRENCY = "currency"
    MULTI_ASSET = "multi-asset"
    ALTERNATIVE = "alternative"


# Names are separated by commas. The Chinese ones are the Shenwan level-1 industries.
_VENDOR_NAMES = {
    SectorId.TECHNOLOGY: "information technology, IT, tech, electronic technology, "
    "technology services, Informationstechnologie, Technologie, 信息技术, 电子, 计算机",
    SectorId.FINANCIALS: "finance, financial, financial services, Finanzen, Finanzwesen, "
    "金融, 银行, 非银金融",
    SectorId.HEALTH_CARE: "health technology, health services, Gesundheitsversorgung, "
    "Gesundheitswesen, 医药卫生, 医药生物",
    SectorId.CONSUMER_CYCLICAL: "consumer discretionary, consumer cyclicals, consumer durables, "
    "consumer services, retail trade, Zyklische Konsumgüter, 可选消费, 汽车, 家用电器, 纺织服饰, "
    "轻工制造, 商贸零售, 社会服务",
    SectorId.COMMUNICATION: "communication services, communications, telecommunications, "
    "telecommunication services, Kommunikation, 通信服务, 通信, 传媒",
    SectorId.INDUSTRIALS: "industrial, industrial goods, industrial services, capital goods, "
    "producer manufacturing, commercial services, transportation, Industrie, 工业, 机械设备, "
    "电力设备, 国防军工, 建筑装饰, 交通运输, 环保",
    SectorId.CONSUMER_STAPLES: "consumer defensive, consumer non-cyclicals, consumer non-durables, "
    "Nichtzyklische Konsumgüter, Basiskonsumgüter, 主要消费, 食品饮料, 农林牧渔, 美容护理",
    SectorId.ENERGY: "energy minerals, oil & gas, Energie, 能源, 石油石化, 煤炭",
    SectorId.UTILITIES: "public utilities, Versorger, 公用事业",
    SectorId.REAL_ESTATE: "Immobilien, 房地产",
    SectorId.MATERIALS: "basic materials, basic industries, non-energy minerals, "
    "process industries, Materialien, Grundstoffe, 原材料, 基础化工, 有色金属, 钢铁, 建筑材料",
    SectorId.OTHER: "miscellaneous, Sonstige, 综合",
    SectorId.EQUITY: "equities, stocks",
    SectorId.FIXED_INCOME: "bond, bonds",
    SectorId.COMMODITY: "commodities",
    SectorId.CURRENCY: "currencies",
    SectorId.MULTI_ASSET: "allocation, asset allocation, mixed assets",
    SectorId.ALTERNATIVE: "alternatives",
}


def _to_key(name: str) -> str:
    return re.sub(r"[\W_]+", "", name.casefold())


_SECTORS_BY_KEY = {
    _to_key(name): sector
    for sector, names in _VENDOR_NAMES.items()
    for name in (sector.value, *names.split(","))
}


def find_sector(name: str) -> SectorId | None:
    """Return the sector for an id or a vendor's name, ignoring case and punctuation."""
    return _SECTORS_BY_KEY.get(_to_key(name))
