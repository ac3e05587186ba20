// SPDX-License-Identifier: UNLICENSED
pragma solidity ^0.8.30;

import {ERC20} from "@openzeppelin/contracts/token/ERC20/ERC20.sol";

contract TestToken is ERC20 {
    uint256 private constant SUPPLY_PER_HOLDER = 1e40;

    uint8 private tokenDecimals;

    constructor(string memory symbol_, uint8 decimals_, address[] memory holders) ERC20(symbol_, symbol_) {
        tokenDecimals = decimals_;
        for (uint256 index = 0; index < holders.length; index++) {
            _mint(holders[index], SUPPLY_PER_HOLDER);
        }
    }

    function decimals() public view override returns (uint8) {
        return tokenDecimals;
    }
}

/// An AggregatorV3 feed whose price anyone can set.
contract TestFeed {
    uint8 public constant decimals = 18;

    int192 private price;
    uint64 private updatedAt;

    function setPrice(int192 newPrice) external {
        price = newPrice;
        updatedAt = uint64(block.timestamp);
    }

    function latestRoundData() external view returns (uint80, int256, uint256, uint256, uint80) {
        return (1, price, updatedAt, updatedAt, 1);
    }
}

/// Creates a token and then a feed for each symbol, and updates many feeds in one transaction.
contract TestMarket {
    constructor(string[] memory symbols, uint8[] memory decimals, address[] memory holders) {
        for (uint256 index = 0; index < symbols.length; index++) {
            new TestToken(symbols[index], decimals[index], holders);
            new TestFeed();
        }
    }

    function setPrices(TestFeed[] calldata feeds, int192[] calldata prices) external {
        for (uint256 index = 0; index < feeds.length; index++) {
            feeds[index].setPrice(prices[index]);
        }
    }
}
